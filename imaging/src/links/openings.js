// Where a room is likely to be left, from its photo alone. A doorway shows as
// floor that runs on, between upright edges, towards something small and far.
import { RADIANS } from '@tours/core/sphere';
import { quantile } from '../stitch/LeastSquares.js';
import {
	BLACK,
	colourOf,
	meanOf,
	rowAt,
	VIEW_WIDTH,
	viewRoom,
} from './roomView.js';
import { sum, weigh } from './weighing.js';
import { OPENING } from './weights.js';

const SECTORS = 120;
const SECTOR_WIDTH = VIEW_WIDTH / SECTORS;
const BAND_EDGES = [52, 36, 22, 10, -2, -12, -21, -31, -43, -56].map(pitch =>
	rowAt(pitch * RADIANS),
);
// How many sectors to either side each ring of cues reaches.
const RINGS = [1, 4, 9, 17];

const unlikeness = (a, b) =>
	Math.sqrt(Math.hypot((a[0] - b[0]) / 2, a[1] - b[1], 2 * (a[2] - b[2])));

/** How much a cell has of upright, level and slanting edges. */
function edgesOf(light, left, top, bottom) {
	let [upright, level, slanting] = [0, 0, 0];
	for (let x = left; x < left + SECTOR_WIDTH; x++) {
		let a = meanOf(light, x, x + 1, top - 1, top);
		let b = meanOf(light, x + 1, x + 2, top - 1, top);
		for (let y = top; y < bottom; y++) {
			const c = meanOf(light, x, x + 1, y, y + 1);
			const d = meanOf(light, x + 1, x + 2, y, y + 1);
			const across = b + d - a - c;
			const down = c + d - a - b;
			const faint = 0.02 * (a + b + c + d + 4 * BLACK);
			const energy = across * across + down * down + faint * faint;
			upright += (across * across) / energy;
			level += (down * down) / energy;
			slanting += (across * down) / energy;
			a = c;
			b = d;
		}
	}
	const area = SECTOR_WIDTH * (bottom - top);
	return [Math.sqrt(upright / area), Math.sqrt(level / area), slanting / area];
}

/** For each band and sector, six measures. The last changes sign in a mirror. */
function measureCells(view) {
	const lefts = Array.from(
		{ length: SECTORS },
		(_, i) => (i - 0.5) * SECTOR_WIDTH,
	);
	const bands = BAND_EDGES.slice(1).map((bottom, i) => [BAND_EDGES[i], bottom]);
	const colours = bands.map(band =>
		lefts.map(left => colourOf(view, left, left + SECTOR_WIDTH, ...band)),
	);
	const floor = colours.at(-1);
	return bands.map((band, b) => {
		const usual = [0, 1, 2].map(k =>
			quantile(
				colours[b].map(each => each[k]),
				0.5,
			),
		);
		return colours[b].map((colour, sector) => [
			Math.tanh(colour[0] - usual[0]),
			unlikeness(colour, usual),
			unlikeness(colour, floor[sector]),
			...edgesOf(view[1], lefts[sector], ...band),
		]);
	});
}

/** The cues of each sector of an RGBA panorama, from yaw 0 of its room's frame. */
export function openingCues(pixels, frame) {
	const bands = measureCells(viewRoom(pixels, frame));
	return Array.from({ length: SECTORS }, (_, sector) => {
		const cues = new Float32Array(bands.length * RINGS.length * 6);
		bands.forEach((cells, band) => {
			for (let step = 0, ring = 0; step <= RINGS.at(-1); step++) {
				if (step > RINGS[ring]) ring++;
				const at = (band * RINGS.length + ring) * 6;
				const left = cells.at(sector - step);
				const right = cells[(sector + step) % SECTORS];
				const share = 1 / (RINGS[ring] - (RINGS[ring - 1] ?? -1));
				for (let k = 0; k < 5; k++)
					cues[at + k] += share * (left[k] + right[k]);
				cues[at + 5] += 4 * share * (left[5] - right[5]);
			}
		});
		return cues;
	});
}

/** For each sector, how many times likelier than the mean a way out is there. */
export function rateOpenings(sectors) {
	const odds = sectors.map(cues => Math.exp(weigh(OPENING, cues)));
	const mean = sum(odds) / SECTORS;
	return odds.map(each => Math.round((100 * each) / mean) / 100);
}
