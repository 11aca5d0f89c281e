import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rotation } from '@tours/core/sphere';
import { poseBetween } from './placement.js';
import { findSightings } from './sightings.js';
import { choosePartners, PARTNERS } from './signature.js';
import { chooseSuggestions, groupsApart } from './suggestions.js';

// Four rooms in a bent row, each with its camera turned another way.
const cameras = [
	{ x: 0, z: 0, turn: 0 },
	{ x: 2, z: 0, turn: Math.PI / 2 },
	{ x: 4, z: 0.3, turn: Math.PI },
	{ x: 4, z: 2.5, turn: 0 },
];
const rooms = cameras.map(() => ({
	frame: rotation({}),
	openings: Array(120).fill(1),
}));
const truly = (a, b, evidence) => ({
	...poseBetween(cameras[a], cameras[b]),
	climb: 0,
	evidence,
});
const lookAlike = evidence => ({
	direction: 2,
	heading: 0.8,
	distance: 2,
	evidence,
});
const pair = (a, b, ...poses) => ({ a, b, poses });
const seen = (a, b, evidence) => pair(a, b, truly(a, b, evidence));
const names = sightings => sightings.map(({ a, b }) => `${a}${b}`).sort();
const near = (value, wanted) =>
	assert.ok(Math.abs(value - wanted) < 3, `${value}`);

test('rooms that see each other across a third are linked through it', () => {
	const sightings = findSightings(rooms, [
		seen(0, 1, 15),
		seen(1, 2, 15),
		seen(0, 2, 18),
	]);
	assert.deepEqual(names(chooseSuggestions(sightings)), ['01', '12']);
});

test('a pair with no shared view gets its direction from the others, unsure', () => {
	const [, , across] = findSightings(rooms, [
		seen(0, 1, 15),
		seen(1, 2, 15),
		pair(0, 2, lookAlike(-3)),
	]);
	near(across.pointA.yaw, 86);
	assert.equal(across.confident, false);
});

test('pairs that agree outvote a stronger look-alike', () => {
	const sightings = findSightings(rooms, [
		seen(0, 1, 30),
		seen(1, 2, 30),
		pair(0, 3, lookAlike(5)),
		seen(1, 3, 2),
		seen(2, 3, 3),
	]);
	assert.deepEqual(names(sightings.filter(({ confident }) => confident)), [
		'01',
		'12',
		'13',
		'23',
	]);
});

test('a room with two equally likely poses is not guessed', () => {
	const sightings = findSightings(rooms, [
		pair(0, 1, truly(0, 1, 8), lookAlike(8)),
	]);
	assert.deepEqual(chooseSuggestions(sightings), []);
});

test('a look-alike at the same height on another floor is not believed', () => {
	const storeys = rooms.map((room, floorId) => ({ ...room, floorId }));
	assert.equal(findSightings(storeys, [seen(0, 1, 30)])[0].confident, false);
});

test('a hotspot moves to the door beside the line between two cameras', () => {
	const openings = rooms[0].openings.map((_, i) => (i === 33 ? 30 : 0));
	const [{ pointA }] = findSightings(rooms.with(0, { ...rooms[0], openings }), [
		seen(0, 1, 15),
	]);
	near(pointA.yaw, 99);
});

test("the user's links are built on, and never offered again", () => {
	const sightings = findSightings(rooms, [
		seen(0, 1, 5),
		seen(1, 2, 5),
		seen(2, 3, 5),
	]);
	const links = [
		{ from: 1, to: 0, yaw: 170 },
		{ from: 3, to: 1, yaw: 0 },
	];
	const [only, ...more] = chooseSuggestions(sightings, links);
	assert.ok(only.a === 2 || only.b === 2);
	assert.deepEqual(more, []);
});

test('all but the largest group of linked scenes are left to be joined', () => {
	const apart = (...pairs) =>
		groupsApart([...'abcdef'], pairs).map(group => group.join(''));
	assert.deepEqual(apart(), [...'abcdef']);
	assert.deepEqual(apart('ba', 'cd', 'fd'), ['ab', 'e']);
	assert.deepEqual(apart('ab', 'bc', 'de', 'ef'), ['def']);
});

test('a large tour compares each scene with a few others, its like among them', () => {
	const signatures = Array.from({ length: 200 }, (_, scene) =>
		Int32Array.from({ length: 50 }, (_, i) => (i < 10 ? i : scene * 100 + i)),
	);
	signatures[150].set(signatures[70].subarray(10, 20));
	const partners = choosePartners(signatures);
	assert.ok(partners.every((some, i) => some.length === Math.min(i, PARTNERS)));
	assert.ok([70, 149].every(scene => partners[150].includes(scene)));
	assert.deepEqual(
		choosePartners(signatures.slice(0, 120)),
		partners.slice(0, 120),
	);
});
