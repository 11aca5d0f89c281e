import sharp from 'sharp';
import { times } from '../geometry/vectors.js';

const print = (paper, shapes) => () =>
	sharp(
		Buffer.from(
			`<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900" viewBox="0 0 100 100">
				<rect width="100" height="100" fill="${paper}"/>${shapes}
			</svg>`,
		),
	).removeAlpha();

const path = (fill, outline) => `<path fill="${fill}" d="${outline}"/>`;
const line = (stroke, width, outline) =>
	`<path fill="none" stroke="${stroke}" stroke-width="${width}" d="${outline}"/>`;
const sun = (fill, x, y, radius) =>
	`<circle fill="${fill}" cx="${x}" cy="${y}" r="${radius}"/>`;

export const artworks = {
	dunes: print(
		'#eadfce',
		sun('#d08a4a', 68, 28, 11) +
			path('#c9b296', 'M0 55Q25 32 52 52T100 46V100H0Z') +
			path('#b0603f', 'M0 70Q30 78 55 62T100 66V100H0Z') +
			path('#33443f', 'M0 78Q22 66 50 84T100 86V100H0Z'),
	),
	arches: print(
		'#efe7da',
		times(6, n =>
			line(
				n % 2 ? '#c9995c' : '#a5573a',
				3,
				`M${20 + n * 5} 88V52a1 1 0 0 1 ${60 - n * 10} 0V88`,
			),
		).join('') + sun('#2f3a3a', 80, 15, 6),
	),
	tide: print(
		'#e8e9e4',
		sun('#d9b26f', 32, 26, 9) +
			['#b9c8cc', '#8aa5b1', '#58798c', '#2c4659']
				.map((fill, n) =>
					path(fill, `M0 ${48 + n * 12}q25 ${n % 2 ? 9 : -9} 50 0t50 0V100H0Z`),
				)
				.join(''),
	),
	fern: print(
		'#f0ebdf',
		sun('#e0c9a6', 58, 44, 27) +
			line('#3e5643', 0.8, 'M50 92V16') +
			times(7, n => {
				const [y, reach] = [82 - n * 9.5, 26 - n * 2.6];
				return [-reach, reach]
					.map(x =>
						path(
							'#4b6650',
							`M50 ${y}q${x * 0.2} -12 ${x} -13q${-x * 0.2} 11 ${-x} 13`,
						),
					)
					.join('');
			}).join(''),
	),
	stones: print(
		'#e6ddd0',
		path('#2b2b2b', 'M18 86a32 24 0 0 1 64 0Z') +
			path('#b98a5e', 'M26 42a24 20 0 0 0 48 0Z') +
			sun('#8c4a35', 54, 29, 13),
	),
};
