// The 360° view inside the app's screens.

export const room = page => page.frameLocator('iframe[name=panorama]');

export const untilSharp = page =>
	room(page).locator('.stage[data-status=sharp]').waitFor();

/** Drags across the view by `dx`, `dy`, and rests so that it does not glide. */
export async function dragView(page, dx, dy = 0) {
	const box = await page.locator('iframe[name=panorama]').boundingBox();
	const [x, y] = [box.x + (box.width - dx) / 2, box.y + box.height / 4];
	await page.mouse.move(x, y);
	await page.mouse.down();
	await page.mouse.move(x + dx, y + dy, { steps: 2 });
	await room(page)
		.locator('body')
		.evaluate(() => new Promise(resolve => setTimeout(resolve, 150)));
	await page.mouse.up();
}
