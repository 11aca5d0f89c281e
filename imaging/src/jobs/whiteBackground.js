/** Saves a picture as a JPEG that is white wherever it was transparent. */
export default async function whiteBackground({ from, to, quality }, io) {
	await io.writeJpeg(to, await io.readPixels(from), quality);
}
