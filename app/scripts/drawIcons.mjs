// Draws the icons and launch logos. Run it after changing the mark or the theme.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ink = '#1a1a1a';
const green = '#00ff00';

// A house inside a turning arrow, on a square of 100 about the origin.
const house = 'M0-35 26-12H19V13H6V-4H-6V13H-19V-12H-26Z';
const mark = `<g fill="${ink}">
	<path d="${house}"/>
	<path d="M-25-2C-47 6-39 24-4 26M25-2C45 5 40 20 17 24.5" fill="none" stroke="${ink}" stroke-width="6"/>
	<path d="M-6 16.5 10 26-6 35.5Z"/>
</g>`;

const tile = `<rect x="-50" y="-50" width="100" height="100" fill="${green}"/>`;
const frame = `<rect x="-48" y="-48" width="96" height="96" fill="none" stroke="${ink}" stroke-width="4"/>`;
const scaled = (scale, shape) => `<g transform="scale(${scale})">${shape}</g>`;
const framed = tile + frame + scaled(0.92, mark);

const ios = 'ios/TourCreator/Images.xcassets';
const android = 'android/app/src/main/res';

const pictures = [
	[`${ios}/AppIcon.appiconset/icon.png`, 1024, tile + scaled(0.95, mark)],
	[`${ios}/LaunchLogo.imageset/logo.png`, 384, framed],
	[`${android}/drawable-xxxhdpi/launch_logo.png`, 512, framed],
	[`${android}/mipmap-xxxhdpi/ic_launcher.png`, 192, framed],
	// Launchers may crop this one to a circle of 61%.
	[
		`${android}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
		432,
		scaled(0.64, mark),
	],
	['public/favicon.png', 64, tile + scaled(1.15, mark)],
];

for (const [path, size, shapes] of pictures) {
	const file = new URL(`../${path}`, import.meta.url);
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
	const picture = sharp(Buffer.from(svg));
	// The App Store refuses an icon with an alpha channel.
	if (shapes.startsWith(tile)) picture.removeAlpha();
	await mkdir(new URL('.', file), { recursive: true });
	await picture.png().toFile(fileURLToPath(file));
}
