import sharp from 'sharp';

export const colours = {
	red: { r: 200, g: 40, b: 40 },
	green: { r: 40, g: 170, b: 60 },
	blue: { r: 40, g: 60, b: 200 },
	yellow: { r: 220, g: 200, b: 40 },
};

/** The mean colour of a patch of the screen, by default at its middle. */
export async function colourAt(page, { x = 0.5, y = 0.4, size = 20 } = {}) {
	const { width, height } = page.viewportSize();
	const patch = await page.screenshot({
		clip: {
			x: width * x - size / 2,
			y: height * y - size / 2,
			width: size,
			height: size,
		},
	});
	const [r, g, b] = (await sharp(patch).stats()).channels.map(c => c.mean);
	return { r, g, b };
}

/** The name in `colours` that a patch of the screen shows, or null. */
export async function colourNameAt(page, where) {
	const seen = await colourAt(page, where);
	const isNear = colour =>
		Object.keys(seen).every(key => Math.abs(seen[key] - colour[key]) < 25);
	return Object.keys(colours).find(name => isNear(colours[name])) ?? null;
}
