import {
	RADIANS,
	rotate,
	rotation,
	toAngles,
	unrotate,
	wrapYaw,
} from '@tours/core/sphere';
import { burnBlurs, measureBlurs } from '../blur.js';

const OVERVIEW = { width: 1024, height: 512 };
const COVER_GREY = 0x8c;
const QUALITY = 0.92;
const PROBES = 48;
// Degrees of picture read beyond the probes, and the pitch that counts as a pole.
const MARGIN = 3;
const POLAR = 80;

/** The image's directions for the frame's centre, right edge and top edge. */
function axesOf({ yaw, shift, halfWidth, halfHeight }, tilt) {
	const toImage = ray =>
		unrotate(rotation(tilt), rotate(rotation({ yaw }), ray));
	return [
		[0, shift, 1],
		[halfWidth, 0, 0],
		[0, halfHeight, 0],
	].map(toImage);
}

/** The part of the photo that the frame covers. It may cross the seam. */
function coveredPart([centre, right, up], { width, height }) {
	const middle = toAngles(centre).yaw;
	const [yaws, pitches] = [[], []];
	for (let probe = 0; probe < (PROBES + 1) ** 2; probe++) {
		const x = (2 * (probe % (PROBES + 1))) / PROBES - 1;
		const y = (2 * Math.floor(probe / (PROBES + 1))) / PROBES - 1;
		const point = toAngles(centre.map((c, i) => c + x * right[i] + y * up[i]));
		yaws.push(wrapYaw(point.yaw - middle));
		pitches.push(point.pitch);
	}
	const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
	const columnOf = yaw => Math.round(((middle + yaw) / 360 + 0.5) * width);
	const rowOf = pitch => Math.round((0.5 - pitch / 180) * height);
	const top = high > POLAR ? 0 : rowOf(high + MARGIN);
	const bottom = low < -POLAR ? height : rowOf(low - MARGIN);
	const left = columnOf(Math.min(...yaws) - MARGIN);
	const span = columnOf(Math.max(...yaws) + MARGIN) - left;
	const isPolar = top === 0 || bottom === height;
	return {
		left: (left + width) % width,
		top,
		width: isPolar ? width : Math.min(width, span),
		height: bottom - top,
	};
}

/** Reads that part, in two pieces if it crosses the seam, and blurs it. */
async function readPart(io, path, size, part, spots) {
	const data = new Uint8ClampedArray(part.width * part.height * 4);
	for (let done = 0; done < part.width;) {
		const left = (part.left + done) % size.width;
		const width = Math.min(part.width - done, size.width - left);
		const region = { ...part, left, width };
		const piece = await io.readPixels(path, { region });
		const whole = { fullWidth: size.width, fullHeight: size.height };
		burnBlurs(piece, spots, { ...region, ...whole });
		for (let row = 0; row < part.height; row++) {
			const line = piece.data.subarray(row * width * 4, (row + 1) * width * 4);
			data.set(line, (row * part.width + done) * 4);
		}
		done += width;
	}
	return data;
}

function project({ source, part, size, axes, frame, tripodCover }) {
	const { width, height } = frame;
	const [centre, right, up] = axes;
	const data = new Uint8ClampedArray(width * height * 4).fill(255);
	const coverBelow = tripodCover ? (tripodCover - 90) * RADIANS : -Infinity;
	for (let at = 0, line = 0; line < height; line++) {
		const v = 1 - (2 * line + 1) / height;
		for (let across = 0; across < width; across++, at += 4) {
			const u = (2 * across + 1) / width - 1;
			const x = centre[0] + u * right[0] + v * up[0];
			const y = centre[1] + u * right[1] + v * up[1];
			const z = centre[2] + u * right[2] + v * up[2];
			const pitch = Math.atan2(y, Math.sqrt(x * x + z * z));
			if (pitch < coverBelow) {
				data.fill(COVER_GREY, at, at + 3);
				continue;
			}
			const turn = Math.atan2(x, z) / (2 * Math.PI) + 0.5;
			const column = ((turn + 2) * size.width - 0.5 - part.left) % size.width;
			const exactRow = (0.5 - pitch / Math.PI) * size.height - 0.5 - part.top;
			const row = Math.max(0, Math.min(part.height - 1.001, exactRow));
			const [left, top] = [column | 0, row | 0];
			const [s, t] = [column - left, row - top];
			const a = (top * part.width + left) * 4;
			const b = (top * part.width + ((left + 1) % part.width)) * 4;
			const down = part.width * 4;
			for (let c = 0; c < 3; c++) {
				data[at + c] =
					(source[a + c] * (1 - s) + source[b + c] * s) * (1 - t) +
					(source[a + down + c] * (1 - s) + source[b + down + c] * s) * t;
			}
		}
	}
	return { data, width, height };
}

/**
 * Cuts `frame` (see core/stills) from the original at `path` into a JPEG at
 * `to`, with the blurs and the tripod cover burned in and no metadata.
 */
export default async function still(input, io) {
	const { path, overviewPath, to, frame, tilt, blurs, tripodCover } = input;
	const spots = measureBlurs(
		await io.readPixels(overviewPath, OVERVIEW),
		blurs,
	);
	const size = await io.sizeOf(path);
	const axes = axesOf(frame, tilt);
	const part = coveredPart(axes, size);
	const source = await readPart(io, path, size, part, spots);
	io.progress(0.5);
	const pixels = project({ source, part, size, axes, frame, tripodCover });
	await io.writeJpeg(to, pixels, QUALITY);
}
