import sharp from 'sharp';
import {
	blank,
	drawn,
	fisheyePair,
	gpanoAttributes,
	takenAt,
} from '../core/src/testing/images.js';
import { seedTour } from '../server/testing/records.js';
import {
	button,
	field,
	heading,
	openTour,
	pickFiles,
} from './support/flows.js';
import { importPhotos } from './support/importing.js';
import { colourAt, colourNameAt, colours } from './support/pictures.js';
import { expect, test } from './support/test.js';

const IN_THE_LOOK = { y: 0.22 };

const file = async (name, image) => ({ name, buffer: await image.toBuffer() });
const css = ({ r, g, b }) => `rgb(${r},${g},${b})`;
const box = (colour, x, y, width, height) =>
	`<rect fill="${css(colours[colour])}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;

/** Blue above, green below, red around, and yellow to the right. */
const chart = () =>
	drawn(
		colours.red,
		box('blue', 0, 0, 2000, 250) +
			box('green', 0, 750, 2000, 250) +
			box('yellow', 1300, 250, 400, 500),
	);

const enlarged = async (image, width) =>
	sharp(await image.png().toBuffer()).resize({ width, kernel: 'nearest' });

const expectLook = (page, colour) =>
	expect.poll(() => colourNameAt(page, IN_THE_LOOK)).toBe(colour);

test.beforeEach(async ({ page, api, openApp }) => {
	// An older iPhone's limits.
	await page.addInitScript(() => {
		for (const Canvas of [HTMLCanvasElement, OffscreenCanvas]) {
			const { getContext } = Canvas.prototype;
			Canvas.prototype.getContext = function (...args) {
				const fits = this.width * this.height <= 16_777_216;
				return fits ? getContext.apply(this, args) : null;
			};
		}
		for (const Context of [WebGLRenderingContext, WebGL2RenderingContext]) {
			const { getParameter } = Context.prototype;
			Context.prototype.getParameter = function (name) {
				return name === this.MAX_TEXTURE_SIZE
					? 4096
					: getParameter.call(this, name);
			};
		}
	});
	const seeded = await seedTour(api);
	await openApp();
	await openTour(page, seeded);
});

test('acceptance 4: 4000×2000 opens Scene Review, and 4000×3000 is refused for its aspect ratio', async ({
	page,
}) => {
	await importPhotos(page, [await file('flat.jpg', blank(4000, 3000).jpeg())]);
	await expect(page.getByRole('alert')).toContainText(
		/flat\.jpg.*4000×3000 px, an aspect ratio of 1\.33:1/,
	);

	const sphere = await file(
		'room.jpg',
		blank(4000, 2000, colours.green).jpeg(),
	);
	await pickFiles(page, [sphere], () => button(page, 'Choose again').click());
	await expect(heading(page, 'Scene review')).toBeVisible();
	await expect(field(page, 'Name')).toHaveValue('Scene 1');
	await expectLook(page, 'green');
	await button(page, 'Save').click();
	await expect(button(page, 'Options for Scene 1')).toBeVisible();
});

test('a mixed batch shows each photo, of any size, level, upright, unmirrored and in its true colours, also after a crash', async ({
	page,
}) => {
	const tagged = (minute, tags) =>
		chart().withExif(takenAt(minute)).withXmp(gpanoAttributes(tags)).jpeg();
	const turned = sharp(
		await drawn(colours.green, box('blue', 800, 0, 400, 1000))
			.png()
			.toBuffer(),
	)
		.rotate(-90)
		.withMetadata({ orientation: 6 });
	await importPhotos(page, [
		await file('turned.jpg', turned.jpeg({ progressive: true })),
		await file(
			'72-megapixels.jpg',
			(await enlarged(chart(), 11968)).withExif(takenAt(2)).jpeg(),
		),
		await file('tilted.jpg', tagged(1, { PosePitchDegrees: 90 })),
		await file(
			'right.jpg',
			tagged(3, { PoseHeadingDegrees: 45, InitialViewHeadingDegrees: 135 }),
		),
		await file(
			'p3.jpg',
			blank(2000, 1000, colours.green).withIccProfile('p3').jpeg(),
		),
		// Just past the canvas limit, so it is converted without a canvas's encoder.
		await file(
			'webp.jpg',
			(
				await enlarged(
					drawn(colours.blue, box('yellow', 800, 400, 400, 200)),
					5800,
				)
			).webp({ effort: 0 }),
		),
		await file('raw.png', fisheyePair().png()),
		{ name: 'notes.jpg', buffer: Buffer.from('Lockbox 1234') },
	]);
	await heading(page, '7 photos imported').waitFor({ timeout: 120_000 });
	await expect(page.getByRole('alert')).toContainText(/notes\.jpg.*not a JPEG/);
	await button(page, 'Review').click();

	// The tilted photo's nadir is the horizon, until the switch says otherwise.
	await expectLook(page, 'green');
	await button(page, 'Level').click();
	const levelling = page.getByRole('switch', { name: 'Level the horizon' });
	await levelling.click();
	await expectLook(page, 'red');
	await levelling.click();
	await expectLook(page, 'green');
	await button(page, 'Done').click();
	await button(page, 'Hall').click();
	await expectLook(page, 'red');
	await button(page, 'Bedroom').click();
	await expectLook(page, 'yellow');

	await page.reload();
	await button(page, /Elm Street/).click();
	await button(page, /Open house/).click();
	await expect(page.getByText('7 photos are not saved yet.')).toBeVisible();
	await button(page, 'Review').click();
	await page.getByRole('switch', { name: 'Next floor starts here' }).click();
	await button(page, 'Bedroom 2').click();
	await expectLook(page, 'blue');
	await button(page, 'Kitchen').click();
	await expectLook(page, 'green');
	// With its profile ignored, this green would have twice the red.
	expect((await colourAt(page, IN_THE_LOOK)).r).toBeLessThan(
		colours.green.r + 8,
	);
	await button(page, 'Office').click();
	await expectLook(page, 'yellow');
	await expect(page.locator('iframe[name=panorama]')).toHaveCount(1);
	await button(page, 'Garden').click();
	await expect(page.getByText(/unstitched fisheye/)).toBeVisible();
	await button(page, 'Leave this photo out').click();
	await button(page, 'Save 6 scenes').click();

	await expect(page.getByRole('tab', { name: 'Floor 2' })).toBeVisible();
	await expect(button(page, /^Options for/)).toHaveCount(2);
	await expect(page.getByText(/not saved yet/)).toBeHidden();
});
