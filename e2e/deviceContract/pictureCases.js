import { failureOf } from './fileCases.js';

// Every source goes to the same path, so a cache that goes by name would show.
const from = 'pictures/source';
const to = 'pictures/result.jpg';

const white = Array(4).fill([255, 255, 255]);

/** Fetches a source, lets `make` write `to`, and hands that in for checking. */
async function through({ files }, url, name, make) {
	await files.download({ url: `${url}/${name}`, path: from });
	const result = await make();
	await files.upload({ url: `${url}/${name}`, path: to });
	return result;
}

const resizes = (title, name, [maxWidth, maxHeight], [width, height]) => ({
	title: `writeResized ${title}`,
	run: (device, url) =>
		through(device, url, name, () =>
			device.writeResized({ from, to, maxWidth, maxHeight, quality: 0.9 }),
		),
	async check(seen, { expect, fixtures }) {
		expect(seen).toEqual({ width, height });
		expect(await fixtures.picture(name)).toMatchObject({
			format: 'jpeg',
			width,
			height,
			trueToSource: true,
			tagged: false,
		});
	},
});

const redraws = (title, name, options, expected) => ({
	title: `an imaging job ${title}`,
	run: (device, url) =>
		through(device, url, name, () =>
			device.runImagingJob('redraw', { from, to, options }),
		),
	check: async (_, { expect, fixtures }) =>
		expect(await fixtures.picture(name)).toMatchObject(expected),
});

export const pictureCases = [
	resizes('never enlarges', 'plain.jpg', [1024, 512], [400, 200]),
	resizes('reads a path anew, and needs no box', 'tall.jpg', [], [200, 400]),
	resizes('keeps the look, not the tags', 'turned.jpg', [400, 100], [200, 100]),
	resizes('takes 72 megapixels', '72-megapixels.jpg', [4096], [4096, 2048]),
	resizes(
		'converts a picture larger than any canvas',
		'past-the-canvas.webp',
		[16384, 8192],
		[6000, 3000],
	),
	{
		title: 'writeResized puts white behind a transparent picture',
		run: (device, url) =>
			through(device, url, 'clear.png', () =>
				device.writeResized({ from, to, maxWidth: 100 }),
			),
		check: async (_, { expect, fixtures }) =>
			expect((await fixtures.picture('clear.png')).colours).toEqual(white),
	},
	redraws('sees upright sRGB pixels', 'turned.jpg', undefined, {
		width: 800,
		height: 400,
		trueToSource: true,
	}),
	redraws(
		'reads a region',
		'turned.jpg',
		{ width: 100, region: { left: 300, top: 150, width: 200, height: 100 } },
		{ width: 100, height: 50, trueToSource: true },
	),
	redraws(
		'outgrows the canvas',
		'plain.jpg',
		{ width: 5800 },
		{
			width: 5800,
			height: 2900,
			trueToSource: true,
		},
	),
	redraws('sees white through glass', 'clear.png', undefined, {
		colours: white,
	}),
	{
		title: 'a damaged picture is refused by name',
		async run({ files, writeResized, runImagingJob }) {
			await files.writeText(from, 'not a picture');
			const job = { from, to: 'pictures/none.jpg' };
			return [
				await failureOf(writeResized({ ...job, maxWidth: 100 })),
				await failureOf(runImagingJob('redraw', job)),
				await files.exists(job.to),
			];
		},
		check(seen, { expect }) {
			const refusal = { name: 'RuleError', code: 'unreadable_picture' };
			expect(seen).toMatchObject([refusal, refusal, false]);
		},
	},
	{
		title: 'imaging jobs queue, report, stop, and write large files whole',
		async run({ files, runImagingJob }) {
			const stop = new AbortController();
			const progress = [];
			const note = '</script> \u2028 "é" \\';
			const fill = (path, length) =>
				runImagingJob(
					'fill',
					{ path, length, note },
					{ onProgress: fraction => progress.push(fraction) },
				);
			const [stopped, unknown, ...results] = await Promise.all([
				failureOf(
					runImagingJob(
						'stall',
						{},
						{ signal: stop.signal, onProgress: () => stop.abort() },
					),
				),
				failureOf(runImagingJob('absent', {})),
				fill('jobs/large', 2_000_001),
				fill('jobs/empty', 0),
			]);
			const sizes = [
				await files.sizeOf('jobs/large'),
				await files.readText('jobs/empty'),
			];
			return { stopped, unknown, results, progress, sizes, note };
		},
		check: (seen, { expect }) =>
			expect(seen).toMatchObject({
				stopped: { name: 'AbortError' },
				unknown: { message: expect.stringContaining('absent') },
				results: Array(2).fill({ note: seen.note, intact: true }),
				progress: [0.5, 0.5],
				sizes: [2_000_001, ''],
			}),
	},
];
