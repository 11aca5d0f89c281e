import { tangentOf } from '../stage/camera.js';

const SIDE = 512;
const FILLED = 0.99;

export function decalPatch(key, centre, reach, load) {
	const box = [-reach, reach, reach, -reach];
	return { key, load, centre, box, isFlat: true, isDecal: true };
}

function drawDisc() {
	const canvas = document.createElement('canvas');
	canvas.width = canvas.height = SIDE;
	const context = canvas.getContext('2d');
	context.fillStyle = '#8c8c8c';
	context.arc(SIDE / 2, SIDE / 2, (SIDE / 2) * FILLED, 0, 2 * Math.PI);
	context.fill();
	return createImageBitmap(canvas);
}

/** The tripod stands under the camera, so the disc tilts with the image. */
export const tripodCover = ({ tripodCover: radius }) =>
	radius
		? [
				decalPatch(
					`cover/${radius}`,
					{ pitch: -90 },
					tangentOf(2 * radius) / FILLED,
					drawDisc,
				),
			]
		: [];
