import { RuleError } from '@tours/core/RuleError';
import { RADIANS } from '@tours/core/sphere';
import { blurGrey, halveGrey, toGrey } from '../features/greyImage.js';
import { alignFrames, PYRAMID_LEVELS } from './alignFrames.js';
import { Camera, fovOf } from './Camera.js';
import { evenExposure, gainsOf } from './exposure.js';
import { fillGaps } from './gaps.js';
import { blendLayers, layerOf } from './layers.js';
import { FINEST_DENSITY } from './Overlap.js';
import { paintFrame } from './paint.js';
import { chooseLayers, sharesOf } from './seams.js';
import { CELL, SphereGrid } from './SphereGrid.js';

const LEAST_WIDTH = 4096;
// The widest that fits one canvas on iOS.
const GREATEST_WIDTH = 5760;
const MAX_FRAMES = 80;
const FOV_RANGE = [25, 120];

const LONGEST_GREY_SIDE = 960;
const THUMBNAIL_DENSITY = 2;
// Frames are read a little finer than the panorama, so that sampling keeps detail.
const OVERSAMPLING = 1.25;

// The share of the time that is gone when each stage ends.
const [READ, ALIGNED, PLANNED, PAINTED] = [0.1, 0.5, 0.6, 0.95];

function requireCapture(shots, fov) {
	const refuse = message => {
		throw new RuleError('bad_capture', message);
	};
	if (!(shots?.length > 0 && shots.length <= MAX_FRAMES)) {
		refuse(`A capture needs 1 to ${MAX_FRAMES} photos.`);
	}
	if (!(fov >= FOV_RANGE[0] && fov <= FOV_RANGE[1])) {
		refuse(`The field of view must be ${FOV_RANGE.join('° to ')}°.`);
	}
	const lost = shots.find(
		({ yaw, pitch, roll }) => ![yaw, pitch, roll].every(Number.isFinite),
	);
	if (lost) refuse(`${lost.path} has no yaw, pitch and roll.`);
}

/** Reads a frame at `density` pixels a degree in its middle, never enlarged. */
function readAt(io, { path, size, camera }, density, longest = Infinity) {
	const shortSide = density / RADIANS / camera.focal;
	const scale = Math.min(
		1,
		shortSide / Math.min(size.width, size.height),
		longest / Math.max(size.width, size.height),
	);
	return io.readPixels(path, {
		width: Math.round(size.width * scale),
		height: Math.round(size.height * scale),
	});
}

async function openFrame(io, { path, ...pose }, index, fov) {
	const { width, height } = await io.sizeOf(path);
	const size = { width, height };
	const frame = { index, path, size, camera: new Camera(size, pose, fov) };
	const pixels = await readAt(io, frame, FINEST_DENSITY, LONGEST_GREY_SIDE);
	const pyramid = [blurGrey(toGrey(pixels), 0.7)];
	while (pyramid.length < PYRAMID_LEVELS) {
		pyramid.push(halveGrey(blurGrey(pyramid.at(-1), 1.2)));
	}
	const thumbnail = await readAt(io, frame, THUMBNAIL_DENSITY);
	return { ...frame, pyramid, thumbnail };
}

/** As wide as the frames have detail for, in whole cells. */
function widthFor({ size, camera }, maxWidth) {
	const own = 2 * Math.PI * camera.focal * Math.min(size.width, size.height);
	const width = Math.min(Math.max(own, LEAST_WIDTH), GREATEST_WIDTH, maxWidth);
	return 4 * CELL * Math.floor(width / (4 * CELL));
}

async function paintPanorama(frames, width, io) {
	const grid = new SphereGrid(width);
	const layers = frames.map(frame => layerOf(frame, grid));
	evenExposure(layers, grid);
	const blend = blendLayers(layers, grid);
	const owners = chooseLayers(layers, blend, grid);

	const height = width / 2;
	const data = new Uint8ClampedArray(4 * width * height);
	const panorama = { data, width, height };
	const fields = count =>
		Array.from({ length: count }, () => new Float32Array(grid.size));
	const [[forShares], forGains, forPlaces] = [1, 4, 2].map(fields);
	for (const frame of frames) {
		const { index, camera } = frame;
		io.progress(PLANNED + ((PAINTED - PLANNED) * index) / frames.length);
		const layer = layers[index];
		const pixels = await readAt(io, frame, (OVERSAMPLING * width) / 360);
		const shares = sharesOf(layer, index, owners, grid, forShares);
		const gains = gainsOf(layer, blend, grid, forGains);
		const painted = { camera, layer, pixels, shares, gains };
		paintFrame(panorama, grid, painted, forPlaces);
	}
	return { panorama, missing: fillGaps(panorama, blend, grid) };
}

/**
 * Stitches `shots` ({path, yaw, pitch, roll}, in the order taken). `fov` is a
 * guess at the degrees across a frame's short side. Gives the `panorama`, the
 * `fov` that was found, the `missing` share of the sphere, and how many frames
 * were `unmatched`. Only one frame at a time is held at full size.
 */
export async function stitchFrames({ shots, fov, maxWidth = Infinity }, io) {
	requireCapture(shots, fov);
	const frames = [];
	for (const [index, shot] of shots.entries()) {
		frames.push(await openFrame(io, shot, index, fov));
		io.progress((READ * frames.length) / shots.length);
	}
	const unmatched = alignFrames(frames, done =>
		io.progress(READ + (ALIGNED - READ) * done),
	);
	for (const frame of frames) frame.pyramid = null;
	io.progress(ALIGNED);
	return {
		...(await paintPanorama(frames, widthFor(frames[0], maxWidth), io)),
		fov: fovOf(frames[0].camera.focal),
		unmatched: unmatched.length,
	};
}
