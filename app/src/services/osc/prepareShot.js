import { CameraError, tolerating } from './CameraError';
import { timing, wait } from './timing';

// One unknown option fails a whole call, so those that a model may lack go alone.
const offer = async (client, options) =>
	Boolean(await tolerating(['unsupported'], client.setOptions(options)));

function requireUsable({ _cameraError, _cardState }) {
	const has = code => _cameraError?.includes(code);
	if (has('HIGH_TEMPERATURE')) throw new CameraError('tooHot');
	if (has('NO_MEMORY') || _cardState === 'noSpace')
		throw new CameraError('cardFull');
	if (_cardState && _cardState !== 'pass') throw new CameraError('badCard');
}

async function prepareTheta(client) {
	await offer(client, { _shootingMethod: 'normal' });
	await offer(client, { _imageStitching: 'auto' });
}

async function prepareInsta360(client) {
	const reply = await tolerating(
		['unsupported'],
		client.execute('camera.getOptions', {
			optionNames: ['photoStitchingSupport'],
		}),
	);
	if (!reply?.results?.options?.photoStitchingSupport?.includes('ondevice')) {
		throw new CameraError('cannotStitch');
	}
	// Some models stitch only in HDR mode.
	await client.setOptions({ hdr: 'hdr', photoStitching: 'ondevice' });
}

/**
 * Sets the camera up for one stitched photo. Gives the seconds that its own
 * timer will still count; where it has none, they are waited out here.
 */
export async function prepareShot({ client, info }, state, timerSeconds) {
	const isTheta = /ricoh/i.test(info.manufacturer);
	requireUsable(state);
	await client.setOptions({ captureMode: 'image' });
	if (isTheta) await prepareTheta(client);
	if (/arashi|insta360/i.test(info.manufacturer)) await prepareInsta360(client);
	const hasTimer = await offer(client, { exposureDelay: timerSeconds });
	if (isTheta) await wait(timing.settleMs);
	if (hasTimer) return timerSeconds;
	await wait(timerSeconds * 1000);
	return 0;
}
