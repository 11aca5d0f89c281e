import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import pMap from 'p-map';

const AT_ONCE = { concurrency: 8 };

// Our names hold nothing that XML would escape.
const valuesOf = (tag, xml) =>
	[...xml.matchAll(new RegExp(`<${tag}>([^<]*)`, 'g'))].map(match => match[1]);

/** FolderBlobs' contract, on the bucket (and optional folder) at `url`. */
export class S3Blobs {
	constructor({ url, ...credentials }) {
		const { origin, pathname } = new URL(url);
		const [, bucket, ...folders] = pathname.split('/');
		this.bucket = `${origin}/${bucket}`;
		this.folder = folders.map(folder => `${folder}/`).join('');
		this.client = new AwsClient({ ...credentials, service: 's3', retries: 4 });
	}

	#at(name) {
		return `/${this.folder}${name}`;
	}

	async #send(method, address, { body, mayBeAbsent } = {}) {
		const response = await this.client.fetch(this.bucket + address, {
			method,
			body,
		});
		if (response.ok) return response;
		const [reason = ''] = valuesOf('Code', await response.text());
		if (mayBeAbsent && response.status === 404) return null;
		throw new Error(
			`The object store answered ${method} with ${response.status} ${reason}`,
		);
	}

	async takeIn(files) {
		const put = async ([name, file]) => {
			const body = await openAsBlob(file);
			await (await this.#send('PUT', this.#at(name), { body })).arrayBuffer();
		};
		await pMap(Object.entries(files), put, AT_ONCE);
	}

	async stream(name) {
		return Readable.fromWeb((await this.#send('GET', this.#at(name))).body);
	}

	async read(name) {
		const response = await this.#send('GET', this.#at(name), {
			mayBeAbsent: true,
		});
		return response && Buffer.from(await response.arrayBuffer());
	}

	async list(name) {
		const query = new URLSearchParams({
			'list-type': 2,
			prefix: this.folder + name,
		});
		const keys = [];
		let isTruncated = true;
		while (isTruncated) {
			const xml = await (await this.#send('GET', `?${query}`)).text();
			keys.push(...valuesOf('Key', xml));
			isTruncated = valuesOf('IsTruncated', xml)[0] === 'true';
			query.set(
				'continuation-token',
				valuesOf('NextContinuationToken', xml)[0],
			);
		}
		return keys.map(key => key.slice(this.folder.length));
	}

	async remove(name) {
		const removeOne = one =>
			this.#send('DELETE', this.#at(one), { mayBeAbsent: true });
		await pMap(await this.list(name), removeOne, AT_ONCE);
	}

	async check() {
		await this.#send('HEAD', '');
	}
}
