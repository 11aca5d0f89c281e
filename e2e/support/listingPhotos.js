import sharp from 'sharp';
import { button, pickFiles } from './flows.js';
import { colours } from './pictures.js';

export const PRIVATE_TEXT = 'private-serial-7731';

const patch = (width, height, background) =>
	sharp({ create: { width, height, channels: 3, background } });

/**
 * A photo of one colour with a white corner at its top left once upright. It
 * has a position and a serial number, as a phone's would.
 */
export async function listingPhoto({
	name,
	colour = colours.red,
	width = 800,
	height = 600,
	format = 'jpeg',
	onItsSide = false,
	profile = 'srgb',
}) {
	const corner = patch(width >> 2, height >> 2, 'white').png();
	const upright = await patch(width, height, colour)
		.composite([{ input: await corner.toBuffer(), left: 0, top: 0 }])
		.removeAlpha()
		.png({ compressionLevel: 1 })
		.toBuffer();
	const buffer = await sharp(upright)
		.rotate(onItsSide ? -90 : 0)
		.withMetadata({ orientation: onItsSide ? 6 : 1 })
		.withIccProfile(profile)
		.withExifMerge({
			IFD2: { BodySerialNumber: PRIVATE_TEXT },
			IFD3: { GPSLatitude: '35/1 13/1 37/1', GPSMapDatum: PRIVATE_TEXT },
		})
		.toFormat(format, format === 'png' ? {} : { quality: 95 })
		.toBuffer();
	return { name, buffer };
}

export const tile = (page, name, role = 'button') =>
	page.getByRole(role, { name: new RegExp(`^${name}(,|$)`) });

export async function openMedia(page, propertyName) {
	await button(page, new RegExp(`^${propertyName}`)).click();
	await page.getByRole('tab', { name: 'Media' }).click();
}

/** Picks these in the library, from the Media tab. */
export async function addFromLibrary(page, files) {
	await button(page, 'Add').click();
	await pickFiles(page, files, () => button(page, 'Photo library').click());
}
