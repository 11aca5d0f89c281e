import {
	describePanorama,
	PICTURE_SIZE,
	readFeatures,
} from '../links/sceneFeatures.js';
import { signatureOf } from '../links/signature.js';

/** Writes a photo's `features` and `signature` files, and gives its room's frame. */
export default async function linkFeatures(
	{ picture, tilt, features, signature },
	io,
) {
	const bytes = describePanorama(
		await io.readPixels(picture, PICTURE_SIZE),
		tilt,
	);
	const scene = readFeatures(bytes);
	await io.writeBytes(features, bytes);
	await io.writeBytes(signature, new Uint8Array(signatureOf(scene).buffer));
	return scene.frame;
}
