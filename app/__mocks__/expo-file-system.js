// After src/NetworkTasks.ts and the File, FileHandle and task classes in ios/.
import fs from 'node:fs';
import http from 'node:http';
import { pathOfUri } from '../testing/phoneDisk';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class FileHandle {
	offset = 0;

	constructor(path, mode) {
		// No mode creates a missing file.
		this.descriptor = fs.openSync(path, mode === 'r' ? 'r' : 'r+');
		if (mode === FileMode.Append) this.offset = this.size;
	}

	get size() {
		return fs.fstatSync(this.descriptor).size;
	}

	readBytes(length) {
		const bytes = new Uint8Array(length);
		const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
		this.offset += count;
		return bytes.subarray(0, count);
	}

	writeBytes(bytes) {
		const { descriptor, offset } = this;
		this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
	}

	close() {
		fs.closeSync(this.descriptor);
	}
}

export class File {
	constructor(uri) {
		this.uri = uri;
	}

	text = async () => fs.readFileSync(pathOfUri(this.uri), 'utf8');

	write = content => fs.writeFileSync(pathOfUri(this.uri), content);

	open = mode => new FileHandle(pathOfUri(this.uri), mode);
}

const aborted = () =>
	Object.assign(new Error('The operation was aborted.'), {
		name: 'AbortError',
	});

async function exchange(url, { method, headers, signal, body, onData }) {
	if (signal?.aborted) throw aborted();
	const request = http.request(url, { method, headers, agent: false });
	const cancel = () => request.destroy(aborted());
	signal?.addEventListener('abort', cancel);
	try {
		const response = await new Promise((resolve, reject) =>
			request.on('response', resolve).on('error', reject).end(body),
		);
		const chunks = [];
		let received = 0;
		for await (const chunk of response) {
			chunks.push(chunk);
			received += chunk.length;
			onData?.(received, Number(response.headers['content-length'] ?? -1));
		}
		if (signal?.aborted) throw aborted();
		return { status: response.statusCode, bytes: Buffer.concat(chunks) };
	} catch (error) {
		throw signal?.aborted ? aborted() : new Error(error.message);
	} finally {
		signal?.removeEventListener('abort', cancel);
	}
}

export class UploadTask {
	constructor(file, url, options) {
		Object.assign(this, { file, url, options });
	}

	async uploadAsync() {
		const { httpMethod: method = 'POST', onProgress, ...rest } = this.options;
		const body = fs.readFileSync(pathOfUri(this.file.uri));
		const reply = await exchange(this.url, { ...rest, method, body });
		onProgress?.({ bytesSent: body.length, totalBytes: body.length });
		return { status: reply.status, body: reply.bytes.toString(), headers: {} };
	}
}

export class DownloadTask {
	constructor(url, file, options) {
		Object.assign(this, { file, url, options });
	}

	async downloadAsync() {
		const onData = (bytesWritten, totalBytes) =>
			this.options.onProgress?.({ bytesWritten, totalBytes });
		const { status, bytes } = await exchange(this.url, {
			...this.options,
			onData,
		});
		if (status < 200 || status > 299) {
			throw new Error(
				`Unable to download a file: server returned HTTP ${status}`,
			);
		}
		this.file.write(bytes);
		onData(bytes.length, bytes.length);
		return this.file;
	}
}
