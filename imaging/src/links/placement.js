// Puts the cameras on one plan, by joining groups of scenes, the surest first.
// Every pair across two groups has a say in a join, so several weak pairs that
// agree can outvote a strong one between look-alike rooms.
//
// A place is `{x, z, turn, group}`: a line at yaw y in the scene's room frame
// runs at y + turn on its group's plan. Lengths are camera heights.
import { wrap } from './angles.js';
import { softPlus } from './weighing.js';

const LEAST_EVIDENCE = -2.5;
const HEADING_SLACK = 0.15;
// The log-odds that a pose gains by agreeing with a plan made without it.
export const AGREEMENT = 1;
// Cameras that a join puts this close would have shared a view.
const CLOSE = 1.2;
const UNSEEN_NEIGHBOUR = 2;

/** The pose of one place from another. */
export const poseBetween = (from, to) => ({
	direction: wrap(Math.atan2(to.x - from.x, to.z - from.z) - from.turn),
	heading: wrap(from.turn - to.turn),
	distance: Math.hypot(to.x - from.x, to.z - from.z),
});

/** Distances are rough, so the direction of a near camera is less sure. */
export const agrees = (pose, planned) =>
	Math.abs(wrap(pose.heading - planned.heading)) < HEADING_SLACK &&
	Math.abs(wrap(pose.direction - planned.direction)) <
		0.3 + 0.4 / planned.distance;

/** Moves any place of B's group to where it lies if `pose` is true. */
function moverFor(a, b, pose) {
	const spin = a.turn - pose.heading - b.turn;
	const [sin, cos] = [Math.sin(spin), Math.cos(spin)];
	const x = a.x + pose.distance * Math.sin(pose.direction + a.turn);
	const z = a.z + pose.distance * Math.cos(pose.direction + a.turn);
	return place => ({
		x: x + (place.x - b.x) * cos + (place.z - b.z) * sin,
		z: z + (place.z - b.z) * cos - (place.x - b.x) * sin,
		turn: place.turn + spin,
		group: a.group,
	});
}

function judgeJoin(places, crossing, pair, pose) {
	const moving = places[pair.b].group;
	const move = moverFor(places[pair.a], places[pair.b], pose);
	const placeOf = i =>
		places[i].group === moving ? move(places[i]) : places[i];
	let evidence = pose.evidence;
	for (const other of crossing) {
		if (other === pair) continue;
		const planned = poseBetween(placeOf(other.a), placeOf(other.b));
		const backing = other.poses.find(own => agrees(own, planned));
		const gain = backing ? softPlus(backing.evidence + AGREEMENT) : 0;
		evidence += gain;
		if (planned.distance < CLOSE && gain < 1) evidence -= UNSEEN_NEIGHBOUR;
	}
	return { pair, pose, move, moving, evidence };
}

/** The best way to join two groups, with its `odds` against every other. */
function bestJoin(places, crossing) {
	const joins = crossing
		.flatMap(pair => pair.poses.map(pose => ({ pair, pose })))
		.filter(({ pose }) => pose.evidence > LEAST_EVIDENCE)
		.sort((p, q) => q.pose.evidence - p.pose.evidence)
		.slice(0, 12)
		.map(({ pair, pose }) => judgeJoin(places, crossing, pair, pose))
		.sort(
			(p, q) => q.evidence + q.pose.evidence - p.evidence - p.pose.evidence,
		);
	const [best] = joins;
	if (!best) return null;
	const placeOf = i =>
		places[i].group === best.moving ? best.move(places[i]) : places[i];
	const rival = joins.find(
		({ pair, pose }) =>
			!agrees(pose, poseBetween(placeOf(pair.a), placeOf(pair.b))),
	);
	return {
		...best,
		odds: best.evidence - softPlus(rival?.evidence ?? -Infinity),
	};
}

/**
 * A place for each of `count` scenes, and the `joins` that were made, each
 * `{pair, pose, odds}`. Pairs are `{a, b, poses}`, with scenes as indices.
 */
export function placeScenes(count, pairs, leastOdds) {
	const places = Array.from({ length: count }, (_, group) => ({
		x: 0,
		z: 0,
		turn: 0,
		group,
	}));
	const joins = [];
	let borders = pairs.map(pair => ({
		crossing: [pair],
		join: bestJoin(places, [pair]),
	}));
	const oddsOf = border => border.join?.odds ?? -Infinity;
	while (borders.length > 0) {
		const { join } = borders.reduce((p, q) => (oddsOf(q) > oddsOf(p) ? q : p));
		if (!(join?.odds > leastOdds)) break;
		joins.push(join);
		places.forEach((place, i) => {
			if (place.group === join.moving) places[i] = join.move(place);
		});

		const joined = places[join.pair.a].group;
		const around = new Map();
		borders = borders.filter(({ crossing }) => {
			const groups = [crossing[0].a, crossing[0].b].map(i => places[i].group);
			if (!groups.includes(joined)) return true;
			const other = groups.find(group => group !== joined);
			if (other !== undefined)
				around.set(other, crossing.concat(around.get(other) ?? []));
			return false;
		});
		for (const crossing of around.values()) {
			borders.push({ crossing, join: bestJoin(places, crossing) });
		}
	}
	return { places, joins };
}
