import { join } from 'node:path';
import { DAY_MS } from '@tours/core/plan';
import { blank, drawn } from '@tours/core/testing/images';
import sharp from 'sharp';
import { insertPendingScene } from '@/database/pendingScenes';
import * as files from '@/services/files';
import { pickFromFiles } from '@/services/picker';
import { make, panorama, sha256 } from '../../../server/testing/records';
import { phoneDisk } from '../../testing/phoneDisk';
import { willPick } from '../../testing/pickers';
import { renderApp } from '../../testing/renderApp';
import { SceneImageStore } from './SceneImageStore';

const open = path => sharp(join(phoneDisk.documents, path));

async function add(images, bytes) {
	willPick([{ name: 'photo.jpg', bytes }]);
	const [file] = await pickFromFiles();
	return images.add(file);
}

test('a turned JPEG is kept as it is, with upright copies; a WebP becomes a JPEG', async () => {
	const { workspace } = await renderApp();
	const images = workspace.store(SceneImageStore);

	const skyUp = await drawn(
		'black',
		'<rect width="2000" height="500" fill="white"/>',
	)
		.png()
		.toBuffer();
	const turned = await sharp(skyUp)
		.rotate(-90)
		.withMetadata({ orientation: 6 })
		.jpeg()
		.toBuffer();
	const added = await add(images, turned);
	expect(added).toMatchObject({
		imageHash: sha256(turned),
		widthPx: 2000,
		heightPx: 1000,
	});
	const thumbnail = open(images.thumbnailPath(added.imageHash));
	expect(await thumbnail.metadata()).toMatchObject({
		width: 1024,
		height: 512,
	});
	const greys = await thumbnail
		.resize(1, 2, { fit: 'fill' })
		.greyscale()
		.raw()
		.toBuffer();
	expect([greys[0] > 200, greys[1] > 200]).toEqual([true, false]);

	const webp = await blank(4400, 2200).webp({ effort: 0 }).toBuffer();
	const { imageHash } = await add(images, webp);
	expect(await files.sha256(images.originalPath(imageHash))).toBe(imageHash);
	expect(await open(images.originalPath(imageHash)).metadata()).toMatchObject({
		format: 'jpeg',
		width: 4400,
	});
	expect((await open(images.viewPath(imageHash)).metadata()).width).toBe(4096);
});

test('a photo that fails to decode, or a download that is not the one named, leaves nothing', async () => {
	const { workspace } = await renderApp();
	const images = workspace.store(SceneImageStore);
	const noTables = await panorama('red');
	noTables[noTables.indexOf(Buffer.of(0xff, 0xdb)) + 1] = 0xfe;
	await expect(add(images, noTables)).rejects.toThrow();

	await files.writeText('scratch/download', 'something else');
	await expect(
		images.adopt('scratch/download', sha256(noTables)),
	).rejects.toMatchObject({ code: 'image_mismatch' });
	expect(await files.list(`${workspace.folder}/images`)).toEqual([]);
});

test('a launch removes half-made and unused images, and no others', async () => {
	const { workspace } = await renderApp({ pro: true });
	const { records, database, folder } = workspace;
	const images = workspace.store(SceneImageStore);
	const keys = {};
	const uses = [
		'live',
		'plan',
		'pending',
		'lately',
		'longAgo',
		'inOldTour',
		'unused',
	];
	for (const [index, use] of uses.entries()) {
		keys[use] = (
			await add(images, await panorama({ r: index * 30, g: 0, b: 0 }))
		).imageHash;
	}
	await files.writeText(`${folder}/images/half-made/original.jpg`, '');

	const daysAgo = days => new Date(Date.now() - days * DAY_MS).toISOString();
	const property = make.property();
	const [tour, oldTour] = [
		make.tour(property),
		make.tour(property, { deletedAt: daysAgo(31) }),
	];
	const [floor, oldFloor] = [
		make.floor(tour, { planHash: keys.plan }),
		make.floor(oldTour),
	];
	const byType = {
		property: [property],
		tour: [tour, oldTour],
		floor: [floor, oldFloor],
		scene: [
			make.scene(floor, { imageHash: keys.live }),
			make.scene(floor, { imageHash: keys.live, deletedAt: daysAgo(40) }),
			make.scene(floor, { imageHash: keys.lately, deletedAt: daysAgo(29) }),
			make.scene(floor, { imageHash: keys.longAgo, deletedAt: daysAgo(31) }),
			make.scene(oldFloor, { imageHash: keys.inOldTour }),
		],
	};
	await records.save(
		Object.entries(byType).flatMap(([type, all]) =>
			all.map(record => ({ type, record })),
		),
	);
	await insertPendingScene(database, tour.id, {
		id: 'waiting',
		imageHash: keys.pending,
	});

	const relaunched = new SceneImageStore(workspace);
	await relaunched.dispose();
	const kept = uses.filter(use => relaunched.has(keys[use]));
	expect(kept).toEqual(['live', 'plan', 'pending', 'lately']);
	expect(await files.list(`${folder}/images`)).toEqual(
		kept.map(use => keys[use]).sort(),
	);
});
