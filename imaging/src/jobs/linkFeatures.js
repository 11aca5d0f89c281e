import { openingCues, rateOpenings } from '../links/openings.js';
import {
	describePanorama,
	PICTURE_SIZE,
	readFeatures,
} from '../links/sceneFeatures.js';
import { signatureOf } from '../links/signature.js';

/** Writes a photo's `features` and `signature` files, and gives its room's `{frame, openings}`. */
export default async function linkFeatures(
	{ picture, tilt, features, signature },
	io,
) {
	const pixels = await io.readPixels(picture, PICTURE_SIZE);
	const bytes = describePanorama(pixels, tilt);
	const scene = readFeatures(bytes);
	await io.writeBytes(features, bytes);
	await io.writeBytes(signature, new Uint8Array(signatureOf(scene).buffer));
	const { frame } = scene;
	return { frame, openings: rateOpenings(openingCues(pixels, frame)) };
}
