import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import pMap from 'p-map';
import { withScratch } from '../blobs/scratch.js';

const PAGE_SIZE = 200;

// Tables that others refer to. Each table's first column is its key.
const parents = ['users', 'sessions', 'publications'];

async function* pagesOf(db, table, key) {
	let page = [];
	do {
		page = await db
			.selectFrom(table)
			.selectAll()
			.where(key, '>', page.at(-1)?.[key] ?? '')
			.orderBy(key)
			.limit(PAGE_SIZE)
			.execute();
		if (page.length > 0) yield page;
	} while (page.length === PAGE_SIZE);
}

/** Copies every row as of one moment, then runs `finish(tx)`: all or nothing. */
export async function copyRows(from, to, finish) {
	const tables = await to.db.introspection.getTables();
	const keys = new Map(
		tables.map(({ name, columns }) => [name, columns[0].name]),
	);
	keys.delete('litterHolds');
	const reading = from.settings.databaseUrl
		? from.db.transaction().setIsolationLevel('repeatable read')
		: from.db.transaction();
	await reading.execute(source =>
		to.db.transaction().execute(async target => {
			for (const table of new Set([...parents, ...keys.keys()])) {
				for await (const page of pagesOf(source, table, keys.get(table))) {
					await target.insertInto(table).values(page).execute();
				}
			}
			await finish?.(target);
		}),
	);
}

async function copyBlob(from, to, blob) {
	const names = await from.blobs.list(blob);
	if (names.length === 0) throw new Error(`The source has lost ${blob}.`);
	await withScratch(to, async folder => {
		const files = {};
		for (const [index, name] of names.entries()) {
			files[name] = path.join(folder, String(index));
			await pipeline(
				await from.blobs.stream(name),
				createWriteStream(files[name]),
			);
		}
		await to.blobs.takeIn(files);
	});
}

/** Copies the images and pictures that the database `db` names. */
export async function copyBlobs(db, from, to) {
	for (const table of ['images', 'cuts']) {
		for await (const page of pagesOf(db, table, 'blob')) {
			await pMap(page, ({ blob }) => copyBlob(from, to, blob), {
				concurrency: 4,
			});
		}
	}
}
