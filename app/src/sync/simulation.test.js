import { tourContents } from '@tours/core/contents';
import { DAY_MS } from '@tours/core/plan';
import { parseRecord, recordTypes } from '@tours/core/records';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { sample, integer } from 'fast-check';
import { forgetFailures, readOutbox } from '@/database/outbox';
import spawnServer from '../../../scripts/spawnServer.cjs';
import { Device } from '../../testing/simulation/Device';
import { newProperty, randomEdit } from '../../testing/simulation/randomEdit';

const SEEDS = Number(process.env.SYNC_SEEDS ?? 50);
const STEPS = 60;
const RANGE = 2 ** 30;
const clockSkews = [-DAY_MS, 0, DAY_MS];
const faults = ['dropped', 'replyLost', 'repeated', 'serverError', 'overtaken'];

let server;
beforeAll(async () => {
	const script = require.resolve('../../testing/simulation/server.mjs');
	server = await spawnServer({ script });
});
afterAll(() => server.close());

function createWorld(seed) {
	const numbers = sample(integer({ min: 0, max: RANGE - 1 }), {
		seed,
		numRuns: 3000,
		unbiased: true,
	});
	const world = {
		url: server.url,
		now: Date.now(),
		isCalm: true,
		/** Requests that will arrive a second time, later. */
		echoes: [],
		/** The truly latest edit of each record, whatever the clocks said. */
		latest: new Map(),
		failures: [],
		fail: message => world.failures.push(message),
		random: () => numbers.pop() / RANGE,
		pick: items => items[Math.floor(world.random() * items.length)],
		nextFault: () =>
			!world.isCalm && world.random() < 0.3 ? world.pick(faults) : null,
		async save(device, changes) {
			const saved = await device.records.save(changes);
			saved.forEach(entry => world.latest.set(entry.record.id, entry));
			return saved;
		},
		edit(device) {
			world.now += 2000;
			return randomEdit(world, device, changes => world.save(device, changes));
		},
	};
	return world;
}

async function launchDevices(world, seed) {
	const reply = await fetch(`${world.url}/simulation/account`, {
		method: 'POST',
		headers: { 'content-type': 'application/json', 'x-true-time': world.now },
		body: JSON.stringify({ devices: clockSkews.length }),
	});
	const devices = (await reply.json()).map(
		(vault, i) => new Device(world, `${seed}-${i}.db`, vault, clockSkews[i]),
	);
	for (const device of devices) {
		await device.launch();
		await device.sync();
	}
	await world.save(devices[0], newProperty());
	for (const device of devices) await device.sync();
	return devices;
}

const contentOf = ({ type, record }) => ({
	...parseRecord(type, record),
	updatedAt: null,
});

async function everythingOn({ records }) {
	const all = {};
	for (const type of recordTypes) {
		for (const record of await records.ofType(type)) {
			all[record.id] = { type, record };
		}
	}
	return all;
}

async function expectNoOrphan({ records }) {
	for (const tour of await records.ofType('tour')) {
		const shown = tourContents(tour, await records.ofTour(tour.id));
		const isShown = (list, id) => list.some(record => record.id === id);
		const orphans = [
			...shown.scenes.filter(
				scene => scene.deletedAt || !isShown(shown.floors, scene.floorId),
			),
			...shown.hotspots.filter(
				({ sceneId, targetSceneId }) =>
					!isShown(shown.scenes, sceneId) ||
					!isShown(shown.scenes, targetSceneId),
			),
		];
		expect(orphans).toEqual([]);
	}
}

const seeds = Array.from({ length: SEEDS }, (_, index) => index + 1);

test.each(seeds)(
	'three devices converge on the latest edits: seed %i',
	async seed => {
		const world = createWorld(seed);
		const devices = await launchDevices(world, seed);

		world.isCalm = false;
		for (let step = 0; step < STEPS; step++) {
			// Now and then, long enough for the access tokens to run out.
			world.now += world.random() < 0.03 ? DAY_MS : 2000;
			const device = world.pick(devices);
			if (world.random() < 0.15) device.stepsToLive = world.random() * 25;
			if (world.random() < 0.2) await world.echoes.shift()?.();
			const act =
				world.random() < 0.65 ? () => world.edit(device) : () => device.sync();
			await device.survive(act);
			device.stepsToLive = Infinity;
			await expectNoOrphan(device);
		}

		world.isCalm = true;
		for (const device of [...devices, ...devices]) {
			await forgetFailures(device.database);
			await device.sync();
		}

		const first = await everythingOn(devices[0]);
		expect(Object.keys(first).sort()).toEqual([...world.latest.keys()].sort());
		for (const [id, latest] of world.latest) {
			expect(contentOf(first[id])).toEqual(contentOf(latest));
		}
		for (const device of devices) {
			expect(await everythingOn(device)).toEqual(first);
			expect(await readOutbox(device.database)).toEqual([]);
			await expectNoOrphan(device);
			await device.database.close();
			await deleteDatabaseAsync(device.name);
		}
		expect(world.failures).toEqual([]);
	},
);

test('after the server is restored from a backup, a device sends it what it lost', async () => {
	const world = createWorld(SEEDS + 1);
	const [writer, reader] = await launchDevices(world, 'restored');
	for (let step = 0; step < 20; step++) await world.edit(writer);
	await writer.sync();
	const [{ ownerId: userId }] = await writer.records.ofType('property');
	await fetch(`${world.url}/simulation/restore`, {
		method: 'POST',
		headers: { 'content-type': 'application/json' },
		body: JSON.stringify({ userId }),
	});

	// This is sent before the device learns of the restore.
	await world.edit(writer);
	for (const device of [writer, writer, reader, reader]) await device.sync();
	const held = await everythingOn(reader);
	expect(Object.keys(held).sort()).toEqual([...world.latest.keys()].sort());
	expect(await everythingOn(writer)).toEqual(held);
	expect(await readOutbox(writer.database)).toEqual([]);
});
