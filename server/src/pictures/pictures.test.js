import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import {
	CARD,
	levelsOf,
	POSTER,
	tileName,
} from '@tours/viewer/sources/cutLayout';
import sharp from 'sharp';
import { openPhoto } from './photo.js';
import { planPublication } from './plan.js';
import { cutPictures } from './pool.js';

const scratch = await mkdtemp(join(tmpdir(), 'pictures-'));
after(() => rm(scratch, { recursive: true }));

function twoRooms(change = () => {}) {
	const scene = (id, targetSceneId) => ({
		id,
		name: id,
		image: `photo-${id}`,
		width: 2000,
		pitch: 0,
		roll: 0,
		initialYaw: 0,
		hotspots: [{ yaw: 0, pitch: 0, targetSceneId, arrivalYaw: 90 }],
		blurs: [],
	});
	const tour = {
		startSceneId: 'a',
		floors: [],
		scenes: [scene('a', 'b'), scene('b', 'a')],
	};
	change(...tour.scenes);
	return planPublication(tour);
}

function recutAfter(change) {
	const before = new Set(twoRooms().cuts.map(({ id }) => id));
	return twoRooms(change)
		.cuts.filter(({ id }) => !before.has(id))
		.map(({ image, recipe }) => `${image} ${recipe.kind}`);
}

/** Grey, with a patch of bold stripes around `yaw` on the horizon. */
async function stripedPhoto(width, yaw) {
	const side = Math.round(width / 36);
	const stripes = Buffer.alloc(side * side).map((_, at) =>
		(at % side) & 8 ? 255 : 0,
	);
	const file = join(scratch, `${width}.jpg`);
	await sharp({
		create: { width, height: width / 2, channels: 3, background: '#808080' },
	})
		.composite([
			{
				input: stripes,
				raw: { width: side, height: side, channels: 1 },
				left: Math.round((yaw / 360 + 0.5) * width - side / 2),
				top: Math.round(width / 4 - side / 2),
			},
		])
		.withExif({ IFD0: { Artist: 'Private Person' } })
		.toFile(file);
	return file;
}

async function contrastOf(image) {
	const [{ min, max }] = (await image.stats()).channels;
	return max - min;
}

test('a change recuts only the pictures whose pixels it alters', () => {
	assert.deepEqual(
		recutAfter(a => Object.assign(a, { name: 'Hall', mapX: 1 })),
		[],
	);
	assert.deepEqual(
		recutAfter(a => (a.hotspots[0].pitch = -20)),
		[],
	);
	assert.deepEqual(
		recutAfter(a => (a.hotspots[0].arrivalYaw = 10)),
		['photo-b view'],
	);
	assert.deepEqual(
		recutAfter((a, b) => (b.roll = 2)),
		['photo-b view'],
	);
	assert.deepEqual(
		recutAfter((a, b) => b.blurs.push({ yaw: 1, pitch: 2, radius: 3 })),
		['photo-b tiles', 'photo-b view'],
	);
});

test('a hall with many doors has views for the opening and the first three', () => {
	const { tour } = twoRooms((a, b) => {
		b.hotspots = [10, 20, 30, 40, 50].map(arrivalYaw => ({
			targetSceneId: 'a',
			arrivalYaw,
		}));
	});
	assert.deepEqual(
		tour.scenes[0].views.map(({ yaw }) => yaw),
		[0, 10, 20, 30],
	);
});

test('the card and each view show their own direction', async () => {
	const cuts = twoRooms()
		.cuts.filter(
			({ image, recipe }) => image === 'photo-a' && recipe.kind !== 'tiles',
		)
		.map(cut => ({ ...cut, folder: join(scratch, cut.id) }));
	await cutPictures({ file: await stripedPhoto(2000, 0), cuts });

	const seen = [];
	for (const { recipe, folder } of cuts) {
		const { name } = recipe.kind === 'card' ? CARD : POSTER;
		const hasStripes = (await contrastOf(sharp(join(folder, name)))) > 80;
		seen.push([recipe.kind, recipe.yaw, hasStripes]);
	}
	assert.deepEqual(seen, [
		['card', 0, true],
		['view', 0, true],
		['view', 90, false],
	]);
});

test('visitors learn neither a photo’s hash nor where its blurs are', () => {
	const { tour } = twoRooms(a =>
		a.blurs.push({ yaw: 77.7, pitch: 2, radius: 3 }),
	);
	assert.doesNotMatch(JSON.stringify(tour), /photo-|77\.7/);
});

test('a blur is in every cut picture, and metadata in none', async () => {
	const file = await stripedPhoto(2000, 0);
	assert.ok((await contrastOf(sharp(file))) > 240);
	const cuts = twoRooms((a, b) => {
		a.blurs.push({ yaw: 0, pitch: 0, radius: 9 });
		b.hotspots = [];
	})
		.cuts.filter(({ image }) => image === 'photo-a')
		.map(cut => ({ ...cut, folder: join(scratch, cut.recipe.kind) }));
	await cutPictures({ file, cuts });

	const [level] = levelsOf(2000);
	const tiles = await readdir(join(scratch, 'tiles'));
	assert.ok(tiles.includes(tileName(level, level.columns - 1, level.rows - 1)));
	assert.equal(cuts.length, 3);
	for (const { folder } of cuts) {
		for (const name of await readdir(folder)) {
			const bytes = await readFile(join(folder, name));
			assert.ok((await contrastOf(sharp(bytes))) < 80, name);
			assert.ok(!bytes.includes('Private Person'), name);
		}
	}
});

test('a photo too large to hold is blurred band by band', async () => {
	const levels = levelsOf(8400);
	const blurs = [{ yaw: 40, pitch: 0, radius: 9 }];
	const photo = await openPhoto(await stripedPhoto(8400, 40), levels, blurs);
	assert.equal(photo.pixels.width, 4200);
	const { data, width, height } = await photo.readRows(
		levels.at(-1),
		2000,
		2200,
	);
	assert.ok(
		(await contrastOf(sharp(data, { raw: { width, height, channels: 3 } }))) <
			80,
	);
});
