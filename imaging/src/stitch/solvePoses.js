import { RADIANS } from '@tours/core/sphere';
import { LeastSquares, quantile, trust } from './LeastSquares.js';
import { cross, dot, minus, times, turnBetween, turned } from './vectors.js';

// What the sensor is good for. Gravity gives each frame's tilt. The heading
// drifts, and jumps where a capture was resumed, so mainly its steps count.
const TILT_SIGMA = 1 * RADIANS;
const HEADING_STEP_SIGMA = 1 * RADIANS;
const HEADING_SIGMA = 10 * RADIANS;
const FOCAL_SIGMA = 0.05;
const ROUNDS = 8;

/** How far apart a match's two rays are, in the directions that it knows. */
export function missOf({ axes }, rayA, rayB) {
	const gap = minus(rayA, rayB);
	let squares = 0;
	for (const { along } of axes) squares += dot(gap, along) ** 2;
	return Math.sqrt(squares);
}

function addSensor(system, cameras) {
	const drifts = cameras.map(({ sensed, rotation }) =>
		turnBetween(sensed, rotation),
	);
	const add = (unknowns, factors, error, sigma) =>
		system.add(unknowns, factors, -error, trust(error, 3 * sigma) / sigma ** 2);
	drifts.forEach(([x, heading, z], i) => {
		add([3 * i], [1], x, TILT_SIGMA);
		add([3 * i + 2], [1], z, TILT_SIGMA);
		add([3 * i + 1], [1], heading, HEADING_SIGMA);
		if (i === 0) return;
		const step = heading - drifts[i - 1][1];
		add([3 * i + 1, 3 * i - 2], [1, -1], step, HEADING_STEP_SIGMA);
	});
}

/** One Gauss-Newton step. The unknowns are a turn a camera, then log focal. */
function improve(cameras, matches, reportedFocal, leastScale) {
	const zoom = 3 * cameras.length;
	const system = new LeastSquares(zoom + 1);
	addSensor(system, cameras);
	const zoomed = Math.log(cameras[0].focal / reportedFocal);
	system.add([zoom], [1], -zoomed, FOCAL_SIGMA ** -2);

	const forwards = cameras.map(({ forward }) => forward);
	const rays = matches.map(({ a, b, inA, inB }) => [
		cameras[a].ray(inA),
		cameras[b].ray(inB),
	]);
	const misses = matches.map((match, i) => missOf(match, ...rays[i]));
	const typicalMiss = quantile(misses, 0.6);
	const scale = Math.max(leastScale, 2 * typicalMiss);
	// A longer focal length draws a ray towards the camera's axis.
	const zoomEffect = (ray, forward, along) => {
		const ahead = dot(ray, forward);
		return ahead * (dot(forward, along) - ahead * dot(ray, along));
	};

	matches.forEach(({ a, b, axes }, i) => {
		const [rayA, rayB] = rays[i];
		const [p, q] = [3 * a, 3 * b];
		const unknowns = [p, p + 1, p + 2, q, q + 1, q + 2, zoom];
		for (const { along, sigma } of axes) {
			// One lever for both, or turning the whole room would seem to help.
			const lever = cross(rayA, along);
			const factors = lever.concat(
				times(lever, -1),
				zoomEffect(rayA, forwards[a], along) -
					zoomEffect(rayB, forwards[b], along),
			);
			const weight =
				trust(misses[i], scale + sigma) / (sigma ** 2 + typicalMiss ** 2);
			system.add(unknowns, factors, dot(minus(rayB, rayA), along), weight);
		}
	});

	const step = system.solve();
	cameras.forEach((camera, i) => {
		camera.rotation = turned(camera.rotation, step.subarray(3 * i, 3 * i + 3));
		camera.focal *= Math.exp(step[zoom]);
	});
}

/**
 * Turns the cameras, and sets their one focal length, to fit the matches.
 * `doubt` is how many degrees off they may be. A frame with no matches keeps
 * the sensor's pose, corrected by the drift of the frames before and after it.
 */
export function solvePoses(cameras, matches, { reportedFocal, doubt }) {
	for (let round = 0; round < ROUNDS; round++) {
		improve(cameras, matches, reportedFocal, doubt * RADIANS * 0.6 ** round);
	}
}
