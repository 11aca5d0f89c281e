import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { RuleError } from '../RuleError.js';
import { describeTour } from '../tourJson.js';
import * as finishing from './finishing.js';
import * as floors from './floors.js';
import * as hotspots from './hotspots.js';
import * as scenes from './scenes.js';
import { draftOf, photo } from './testing/drafts.js';
import { renameTour } from './tour.js';

const edits = { ...floors, ...scenes, ...hotspots, ...finishing, renameTour };

/** Arguments that suit any edit. They may name deleted records, as a stale screen would. */
function argumentsFor(draft, [a, b, c]) {
	const pick = (wanted, n) => {
		const all = [...draft.entries.values()].filter(e => e.type === wanted);
		return all[n % all.length]?.record.id;
	};
	const name = `Name ${a}`;
	const floorId = pick('floor', c);
	const point = { yaw: (a % 360) - 180, pitch: (b % 180) - 90 };
	const link = {
		sceneId: pick('scene', a),
		targetSceneId: pick('scene', b),
		...point,
	};
	const type = c % 2 ? 'blur' : 'label';
	const newFloorName = b % 3 ? null : name;
	return {
		...photo,
		...link,
		...{ name, title: name, label: name, floorId, index: b % 4 },
		...{ x: a / 999, y: b / 999, roll: c % 20, levelled: c % 2 === 0 },
		...{ type, id: pick(type, b), radius: 1 + (c % 40) },
		plan: { hash: photo.imageHash, width: 500 + a, height: 500 + b },
		scenes: [{ ...photo, name, floorId, newFloorName }],
		hotspots: [link],
		links: [link],
		hotspotId: pick('hotspot', a),
		hotspotIds: [pick('hotspot', b)],
	};
}

function assertNothingDangles(draft) {
	const { tour, hotspots: links, scenes: rooms, startSceneId } = draft.contents;
	const isLive = (type, id) => !draft.stored(type, id).deletedAt;
	assert.ok(draft.contents.floors.every(({ id }) => isLive('floor', id)));
	assert.ok(!tour.startSceneId || isLive('scene', tour.startSceneId));
	assert.equal(startSceneId === null, rooms.length === 0);
	for (const { id } of rooms) {
		assert.ok(isLive('floor', draft.stored('scene', id).floorId));
	}
	for (const { sceneId, targetSceneId } of links) {
		assert.notEqual(sceneId, targetSceneId);
		assert.ok(isLive('scene', sceneId) && isLive('scene', targetSceneId));
	}
	for (const { mapX, mapY } of describeTour(draft.contents).scenes) {
		assert.ok(mapX >= 0 && mapX <= 1 && mapY >= 0 && mapY <= 1);
	}
}

const action = fc.tuple(
	fc.oneof(
		{ weight: 5, arbitrary: fc.constantFrom(...Object.keys(edits)) },
		{ weight: 2, arbitrary: fc.constantFrom('undo', 'undo', 'redo') },
	),
	fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
);

test('no sequence of edits, undos and redos leaves anything dangling, and undo is exact', () =>
	fc.assert(
		fc.asyncProperty(
			fc.array(action, { minLength: 20, maxLength: 60 }),
			async actions => {
				const { draft } = await draftOf(['A', 'B', 'Up/C'], [['A', 'B']]);
				const shown = () => describeTour(draft.contents);
				draft.done = [];
				const shownAfter = [shown()];
				for (const [act, numbers] of actions) {
					if (!edits[act]) {
						await draft[act]();
						assert.deepEqual(shown(), shownAfter[draft.done.length]);
					} else {
						await draft
							.apply(edits[act], argumentsFor(draft, numbers))
							.catch(error => assert.ok(error instanceof RuleError, error));
						shownAfter[draft.done.length] = shown();
					}
					assertNothingDangles(draft);
				}
				while (draft.done.length > 0) await draft.undo();
				assert.deepEqual(shown(), shownAfter[0]);
			},
		),
		{ seed: 360, numRuns: 100 },
	));
