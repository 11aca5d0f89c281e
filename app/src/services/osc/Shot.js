import { CameraError, tolerating } from './CameraError';
import { readState } from './readState';
import { timing, wait } from './timing';

// The photographer has left the room, and perhaps the Wi-Fi's range.
const passing = ['timeout', 'lost', 'busy'];

/** One press of the shutter, and what is known so far of its photo. */
export class Shot {
	commandId = null;
	fileUrl = null;
	/** Unstitched HDR arrives as several files. */
	isUnstitched = false;
	#earlierFileUrl;
	#timerMs;

	constructor(stateBefore, timerSeconds) {
		this.#earlierFileUrl = stateBefore._latestFileUrl;
		this.#timerMs = timerSeconds * 1000;
	}

	async take(client) {
		this.#note(await client.execute('camera.takePicture'));
	}

	/** Polls until there is a `fileUrl`. False if the camera has no such photo. */
	async finish(client) {
		const deadline = Date.now() + timing.shotMs + this.#timerMs;
		while (!this.fileUrl) {
			if (Date.now() > deadline) throw new CameraError('timeout');
			await wait(timing.pollMs);
			const isComing = await tolerating(passing, this.#ask(client));
			if (isComing === false) return false;
		}
		return true;
	}

	async #ask(client) {
		const reply =
			this.commandId &&
			(await tolerating(['unsupported'], client.status(this.commandId)));
		if (reply) this.#note(reply);
		if (this.fileUrl || reply?.state === 'inProgress') return true;
		// The id never arrived, or no longer leads to a URL. A THETA names its newest file.
		const { _captureStatus, _latestFileUrl } = await readState(client);
		if (_captureStatus && _captureStatus !== 'idle') return true;
		if (_latestFileUrl !== this.#earlierFileUrl) this.fileUrl = _latestFileUrl;
		return Boolean(this.fileUrl);
	}

	#note({ id, state, results }) {
		this.commandId ??= id;
		if (state !== 'done' || !results?.fileUrl) return;
		this.fileUrl = results.fileUrl;
		this.isUnstitched = results._fileGroup?.length > 1;
	}
}
