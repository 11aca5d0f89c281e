export const failureOf = promise =>
	promise.then(
		() => null,
		({ name, code, message }) => ({ name, code, message }),
	);

export const fileCases = [
	{
		title: 'files keep text and bytes under any name',
		async run({ files }) {
			const path = 'a/Café #1?/100% "done".txt';
			await files.writeText(path, 'to be replaced');
			await files.writeText(path, 'Salle à manger 🏠');
			await files.takeIn(files.uriOf(path), 'a/taken.txt');
			await files.appendBase64('a/abc', 'YQ==');
			await files.appendBase64('a/abc', 'YmM=');
			const writer = await files.openWriter('a/written');
			await writer.write(new Uint8Array([9, 0, 255, 7]).subarray(1));
			await writer.write(new Uint8Array([8]));
			await writer.close();
			const read = async range => [
				...(await files.readBytes('a/written', range)),
			];
			return {
				text: await files.readText('a/taken.txt'),
				hash: await files.sha256('a/abc'),
				whole: await read(),
				middle: await read({ position: 1, length: 2 }),
				tail: await read({ position: 3, length: 50 }),
				beyond: await read({ position: 9, length: 1 }),
				hasRoom: (await files.freeBytes()) > 0,
			};
		},
		check: (seen, { expect }) =>
			expect(seen).toEqual({
				text: 'Salle à manger 🏠',
				hash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
				whole: [0, 255, 7, 8],
				middle: [255, 7],
				tail: [8],
				beyond: [],
				hasRoom: true,
			}),
	},
	{
		title: 'folders move, copy and go without touching their neighbours',
		async run({ files }) {
			for (const path of ['b/1', 'b/sub/2', 'b2/3', 'b.txt', 'c/old']) {
				await files.writeText(path, 'four');
			}
			await files.copy('b', 'copied/b');
			await files.move('b', 'c');
			const moved = await files.list('c');
			const size = await files.sizeOf('c');
			await files.remove('c');
			await files.remove('c');
			await files.writeText('scratch/draft', 'x');
			await files.prepareFiles();
			const refusals = await Promise.all(
				[
					files.move('absent', 'b2'),
					files.takeIn(files.uriOf('absent'), 'b.txt'),
					files.readText('absent'),
					files.readBytes('absent'),
					files.writeText('../outside', 'x'),
					files.remove(''),
				].map(failureOf),
			);
			const paths = ['b', 'c/sub/2', 'scratch/draft', 'b2/3', 'b.txt'];
			return {
				moved,
				size,
				copy: await files.readText('copied/b/sub/2'),
				present: await Promise.all(paths.map(path => files.exists(path))),
				absent: [await files.list('c'), await files.sizeOf('c')],
				accepted: refusals.indexOf(null),
			};
		},
		check: (seen, { expect }) =>
			expect(seen).toEqual({
				moved: ['1', 'sub'],
				size: 8,
				copy: 'four',
				present: [false, false, false, true, true],
				absent: [[], 0],
				accepted: -1,
			}),
	},
	{
		title: 'transfers report refusals, and a broken one leaves the old file',
		async run({ files }, url) {
			const path = 'transfers/photo.jpg';
			const progress = [];
			const onProgress = fraction => progress.push(fraction);
			const get = (name, options) =>
				files.download({ url: `${url}/${name}`, path, ...options });
			const put = (name, options) =>
				files.upload({ url: `${url}/${name}`, path, ...options });
			const stop = new AbortController();
			const headers = {
				Authorization: 'Bearer t',
				'Content-Type': 'image/jpeg',
			};
			return {
				downloaded: await get('plain.jpg', { onProgress }),
				progress: progress.pop(),
				refused: [await get('refused'), await put('refused')],
				cut: await failureOf(get('cut')),
				stopped: await failureOf(
					get('endless', {
						signal: stop.signal,
						onProgress: () => stop.abort(),
					}),
				),
				neverStarted: await failureOf(put('never', { signal: stop.signal })),
				uploaded: await put('uploaded', { headers }),
			};
		},
		async check(seen, { expect, fixtures }) {
			expect(seen).toMatchObject({
				downloaded: { status: 200 },
				progress: 1,
				refused: [{ status: 402 }, { status: 402, body: 'Pay first' }],
				cut: { message: expect.any(String) },
				stopped: { name: 'AbortError' },
				neverStarted: { name: 'AbortError' },
				uploaded: { status: 201, body: 'Stored ✓' },
			});
			expect(fixtures.received.get('uploaded').headers).toMatchObject({
				authorization: 'Bearer t',
				'content-type': 'image/jpeg',
			});
			expect((await fixtures.picture('uploaded')).trueToSource).toBe(true);
		},
	},
];
