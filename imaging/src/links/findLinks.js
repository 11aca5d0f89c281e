// The order of the link jobs. It touches no pixel, so the app's own thread may run it.
import { PARTNERS } from './signature.js';

// Finding one scene's features takes about as long as comparing this many pairs.
const SCENE_COST = 7;

export const pairKey = (keyA, keyB) => `${keyA} ${keyB}`;

const filesOf = ({ stem }) => ({
	features: `${stem}.features`,
	signature: `${stem}.signature`,
});

async function describeScene(scene, kept, run) {
	const { key, picture, tilt } = scene;
	try {
		const room = await run('linkFeatures', {
			picture,
			tilt,
			...filesOf(scene),
		});
		await kept.addScene(key, room);
	} catch (error) {
		// One damaged photo is left unplaced; it does not stop the rest.
		if (error.code !== 'unreadable_picture') throw error;
	}
}

/** For each scene, the earlier ones to compare it with. */
async function partnersOf(scenes, run) {
	if (scenes.length <= PARTNERS + 1)
		return scenes.map((_, i) => scenes.slice(0, i));
	const signatures = scenes.map(scene => filesOf(scene).signature);
	const chosen = await run('linkPartners', { signatures });
	return chosen.map(indices => indices.map(i => scenes[i]));
}

async function compareScene(scene, others, kept, run) {
	const poses = await run('linkPoses', {
		features: filesOf(scene).features,
		others: others.map(other => filesOf(other).features),
	});
	await kept.addPairs(
		others.map((other, i) => ({
			keyA: other.key,
			keyB: scene.key,
			poses: poses[i],
		})),
	);
}

async function sightAll(scenes, kept, run) {
	const indexOf = new Map(scenes.map(({ key }, i) => [key, i]));
	const pairs = [...kept.pairs.values()]
		.map(({ keyA, keyB, poses }) => ({
			a: indexOf.get(keyA),
			b: indexOf.get(keyB),
			poses,
		}))
		.filter(({ a, b }) => a !== undefined && b !== undefined);
	const rooms = scenes.map(({ key, floorId }) => ({
		...kept.rooms.get(key),
		floorId,
	}));
	const sightings = await run('linkSightings', { rooms, pairs });
	return sightings.map(found => ({
		...found,
		a: scenes[found.a].id,
		b: scenes[found.b].id,
	}));
}

/**
 * The sightings (see findSightings) between `scenes`, with their ids as `a` and `b`.
 * A scene is `{id, key, picture, stem, floorId?, tilt?}`: `key` names its photo, and its
 * files are written beside `stem`. `run(name, input)` runs a job. What `kept`
 * (a KeptWork) holds is not done again, so a new room costs only that room.
 */
export async function findLinks(allScenes, { kept, run, onProgress }) {
	const byKey = new Map(
		[...allScenes].reverse().map(scene => [scene.key, scene]),
	);
	const scenes = allScenes.filter(scene => byKey.get(scene.key) === scene);
	const fresh = scenes.filter(({ key }) => !kept.rooms.has(key));
	const pairsEach = Math.min(PARTNERS, scenes.length - (fresh.length + 1) / 2);
	const describing =
		fresh.length > 0 ? SCENE_COST / (SCENE_COST + pairsEach) : 0;

	for (const [done, scene] of fresh.entries()) {
		onProgress?.((describing * done) / fresh.length);
		await describeScene(scene, kept, run);
	}

	// In order of arrival, so that a room put in the middle changes no partners.
	const arrived = [...kept.rooms.keys()].flatMap(key => byKey.get(key) ?? []);
	const waiting = (await partnersOf(arrived, run))
		.map((partners, i) => ({
			scene: arrived[i],
			others: partners.filter(
				({ key }) => !kept.pairs.has(pairKey(key, arrived[i].key)),
			),
		}))
		.filter(({ others }) => others.length > 0);
	const total = waiting.reduce((sum, { others }) => sum + others.length, 0);
	let compared = 0;
	for (const { scene, others } of waiting) {
		onProgress?.(describing + ((1 - describing) * compared) / total);
		await compareScene(scene, others, kept, run);
		compared += others.length;
	}

	return sightAll(
		scenes.filter(({ key }) => kept.rooms.has(key)),
		kept,
		run,
	);
}

/** The finder's results so far, in memory. A subclass may also save them. */
export class KeptWork {
	/** Each photo's `{frame, openings}` by its key, in order of arrival. */
	rooms = new Map();
	/** `{keyA, keyB, poses}` by pairKey; A arrived first. */
	pairs = new Map();

	addScene(key, room) {
		this.rooms.set(key, room);
	}

	addPairs(pairs) {
		for (const pair of pairs)
			this.pairs.set(pairKey(pair.keyA, pair.keyB), pair);
	}
}
