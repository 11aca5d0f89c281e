export default async function redraw({ from, to, options }, io) {
	await io.writeJpeg(to, await io.readPixels(from, options), 0.9);
}
