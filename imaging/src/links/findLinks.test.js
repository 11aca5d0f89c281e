import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { angleBetween, levelToImage, wrapYaw } from '@tours/core/sphere';
import sharp from 'sharp';
import { nodeIo } from '../../testing/nodeIo.js';
import { panoramaOfRoom } from '../../testing/room.js';
import { spoilPhoto } from '../../testing/spoilPhoto.js';
import { bearingsAlong, bearingsOf } from './aiming.js';
import { findLinks, KeptWork } from './findLinks.js';
import { PICTURE_SIZE } from './sceneFeatures.js';
import { chooseSuggestions } from './suggestions.js';
import {
	hotspots,
	roomNamed,
	rooms,
	trueHotspot,
} from './testing/sampleHome.js';

const folder = await mkdtemp(join(tmpdir(), 'links-'));
after(() => rm(folder, { recursive: true }));

const kept = new KeptWork();
const sceneOf = ({ id, floorId, picture }, key = id) => ({
	id,
	floorId,
	key,
	picture,
	stem: join(folder, key),
});
const home = rooms.map(room => sceneOf(room));
const [living, dining] = ['Living room', 'Dining room'].map(name =>
	sceneOf(roomNamed(name)),
);
const floorOf = id => rooms.find(room => room.id === id).floorId;
const doors = hotspots.filter(
	link => floorOf(link.sceneId) === floorOf(link.targetSceneId),
);
const degreesOff = (point, truth) => Math.abs(wrapYaw(point.yaw - truth.yaw));

async function find(scenes) {
	const [jobs, progress] = [[], []];
	const run = async (name, input) => {
		jobs.push({ name, input });
		return (await import(`../jobs/${name}.js`)).default(input, nodeIo());
	};
	const onProgress = fraction => progress.push(fraction);
	const sightings = await findLinks(scenes, { kept, run, onProgress });
	return { sightings, jobs, progress };
}

test('the sample home links itself', async () => {
	const { sightings, progress } = await find(home);
	assert.deepEqual(
		progress,
		progress.toSorted((a, b) => a - b),
	);
	assert.ok(progress[0] === 0 && progress.at(-1) < 1);

	const bearings = bearingsOf(sightings);
	for (const door of doors) {
		const found = bearingsAlong(bearings, door.sceneId, door).find(
			({ targetSceneId }) => targetSceneId === door.targetSceneId,
		);
		assert.ok(found, `nothing is seen through hotspot ${door.id}`);
		assert.ok(degreesOff(found, door) < 10);
	}

	const suggested = chooseSuggestions(sightings);
	assert.ok(suggested.length >= 6);
	for (const { a, b } of suggested) assert.ok(trueHotspot(a, b));
});

test('a room added anywhere costs only that room', async () => {
	await find(home);
	const picture = join(folder, 'blank.jpg');
	const create = { width: 2000, height: 1000, channels: 3, background: '#999' };
	await sharp({ create }).toFile(picture);
	const blank = sceneOf({ id: 'blank', picture });

	const { jobs, sightings } = await find(home.toSpliced(2, 0, blank));
	assert.deepEqual(
		jobs.map(({ name }) => name),
		['linkFeatures', 'linkPoses', 'linkSightings'],
	);
	assert.equal(jobs[1].input.others.length, home.length);
	assert.ok(!bearingsOf(sightings).some(({ sceneId }) => sceneId === 'blank'));
});

test('a damaged or repeated photo is left out, and the rest are linked', async () => {
	const picture = join(folder, 'damaged.jpg');
	await writeFile(picture, 'not a photo');
	const scenes = [
		living,
		sceneOf({ id: 'damaged', picture }),
		dining,
		{ ...dining, id: 'twin' },
	];
	const { sightings } = await find(scenes);
	assert.deepEqual(
		sightings.map(({ a, b, confident }) => [a, b, confident]),
		[[living.id, dining.id, true]],
	);
});

test('a dark photo from a tilted camera is placed in its own frame', async () => {
	const tilt = { pitch: 9, roll: -12 };
	const level = await nodeIo().readPixels(dining.picture, PICTURE_SIZE);
	const picture = join(folder, 'tilted.jpg');
	await nodeIo().writeJpeg(
		picture,
		spoilPhoto(level, tilt, value => value / 4),
	);

	const { sightings } = await find([
		living,
		sceneOf({ ...dining, picture }, 'tilted'),
	]);
	const [{ confident, pointA, pointB }] = sightings;
	assert.ok(confident);
	const [inGoodLight] = (await find([living, dining])).sightings;
	assert.ok(angleBetween(pointA, inGoodLight.pointA) < 3);
	assert.ok(angleBetween(pointB, levelToImage(inGoodLight.pointB, tilt)) < 3);
});

test('a second photo from the same spot is not taken for another room', async () => {
	const picture = join(folder, 'retake.jpg');
	await sharp(dining.picture).linear(0.6, 0).toFile(picture);
	const retake = sceneOf({ ...dining, id: 'retake', picture });
	const { sightings } = await find([dining, retake]);
	assert.deepEqual(bearingsOf(sightings), []);
});

test('a camera up the stairs is found, though it is on another floor', async () => {
	const positions = { below: [-0.5, -0.4, -0.6], above: [0.5, 0.4, 1] };
	const scenes = [];
	for (const [id, position] of Object.entries(positions)) {
		const picture = join(folder, `${id}.jpg`);
		await nodeIo().writeJpeg(
			picture,
			panoramaOfRoom({ width: 1024, position }),
		);
		scenes.push(sceneOf({ id, floorId: id, picture }));
	}
	const [{ confident, pointA, pointB }] = (await find(scenes)).sightings;
	assert.ok(confident);
	assert.ok(degreesOff(pointA, { yaw: 32 }) < 10, `${pointA.yaw}`);
	assert.ok(degreesOff(pointB, { yaw: -148 }) < 10, `${pointB.yaw}`);
	assert.ok(pointA.pitch > 10 && pointB.pitch < -20);
});
