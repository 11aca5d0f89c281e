import { unrotate } from '@tours/core/sphere';
import { MESH_SIDE } from './Camera.js';
import { LeastSquares, quantile, trust } from './LeastSquares.js';
import { missOf } from './solvePoses.js';
import { plus, unit } from './vectors.js';

// In units of the miss that the poses left, so that a mesh bends only as much
// as there is parallax to take up.
const SHIFT_SIGMA = 4;
const STRETCH_SIGMA = 1;
const BEND_SIGMA = 0.35;
const MATCH_SIGMA = 0.3;
const ROUNDS = 5;

/** A system that by itself keeps a mesh small and smooth. */
function stiffSystem(slack) {
	const system = new LeastSquares(2 * MESH_SIDE ** 2);
	const hold = (unknowns, factors, sigma) =>
		system.add(unknowns, factors, 0, (sigma * slack) ** -2);
	for (let i = 0; i < system.size; i++) {
		const knot = i >> 1;
		hold([i], [1], SHIFT_SIGMA);
		for (const [place, next] of [
			[knot % MESH_SIDE, 2],
			[Math.floor(knot / MESH_SIDE), 2 * MESH_SIDE],
		]) {
			if (place < 1) continue;
			hold([i, i - next], [1, -1], STRETCH_SIGMA);
			if (place > 1) hold([i, i - next, i - 2 * next], [1, -2, 1], BEND_SIGMA);
		}
	}
	return system;
}

/** Asks a camera's mesh to show the direction `ray` at the point `seen`. */
function addSighting(system, camera, seen, ray, axes, weightOf) {
	const ideal = [0, 0];
	camera.pinhole(ray, ideal);
	const { knots, shares } = camera.knotsAt(ideal);
	const length = Math.hypot(ideal[0], ideal[1], camera.focal);
	for (const axis of axes) {
		const [x, y] = unrotate(camera.rotation, axis.along);
		const [unknowns, factors] = [[], []];
		for (let k = 0; k < 4; k++) {
			unknowns.push(2 * knots[k], 2 * knots[k] + 1);
			factors.push((shares[k] * x) / length, (shares[k] * y) / length);
		}
		const shift = (seen[0] - ideal[0]) * x + (seen[1] - ideal[1]) * y;
		system.add(unknowns, factors, shift / length, weightOf(axis));
	}
}

/**
 * A hand-held phone moves between frames, so no turn lines them all up. Bends
 * each frame smoothly until the two sightings of every match meet half way.
 */
export function solveMeshes(cameras, matches) {
	for (const { mesh } of cameras) mesh.fill(0);
	let slack;
	let stiff;
	for (let round = 0; round < ROUNDS; round++) {
		const rays = matches.map(({ a, b, inA, inB }) => [
			cameras[a].bentRay(inA),
			cameras[b].bentRay(inB),
		]);
		const misses = matches.map((match, i) => missOf(match, ...rays[i]));
		const miss = quantile(misses, 0.75);
		if (miss === 0) return;
		slack ??= miss;
		stiff ??= stiffSystem(slack * cameras[0].focal);
		const systems = cameras.map(() => stiff.copy());

		matches.forEach(({ a, b, inA, inB, axes }, i) => {
			const meeting = unit(plus(...rays[i]));
			const weightOf = ({ sigma }) =>
				trust(misses[i], 2 * miss) / (sigma ** 2 + (MATCH_SIGMA * slack) ** 2);
			addSighting(systems[a], cameras[a], inA, meeting, axes, weightOf);
			addSighting(systems[b], cameras[b], inB, meeting, axes, weightOf);
		});
		cameras.forEach((camera, i) => camera.mesh.set(systems[i].solve()));
	}
}
