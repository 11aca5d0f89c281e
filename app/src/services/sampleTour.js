import { tourContents } from '@tours/core/contents';
import { describeTour } from '@tours/core/tourJson';
import records from '../../assets/sample/records.json';
import { scratchFolder } from './filePaths';
import * as files from './files';

// The bundler finds assets only by their literal paths.
const assets = {
	'living-room.jpg': [
		require('../../assets/sample/living-room.jpg'),
		require('../../assets/sample/thumbnails/living-room.jpg'),
	],
	'dining-room.jpg': [
		require('../../assets/sample/dining-room.jpg'),
		require('../../assets/sample/thumbnails/dining-room.jpg'),
	],
	'kitchen.jpg': [
		require('../../assets/sample/kitchen.jpg'),
		require('../../assets/sample/thumbnails/kitchen.jpg'),
	],
	'hall.jpg': [
		require('../../assets/sample/hall.jpg'),
		require('../../assets/sample/thumbnails/hall.jpg'),
	],
	'landing.jpg': [
		require('../../assets/sample/landing.jpg'),
		require('../../assets/sample/thumbnails/landing.jpg'),
	],
	'bedroom.jpg': [
		require('../../assets/sample/bedroom.jpg'),
		require('../../assets/sample/thumbnails/bedroom.jpg'),
	],
	'study.jpg': [
		require('../../assets/sample/study.jpg'),
		require('../../assets/sample/thumbnails/study.jpg'),
	],
	'bathroom.jpg': [
		require('../../assets/sample/bathroom.jpg'),
		require('../../assets/sample/thumbnails/bathroom.jpg'),
	],
};

/** A web frame cannot read the app's bundle, so a picture becomes a file. */
async function unpack(asset, name) {
	const path = `${scratchFolder}/sample/${name}`;
	if (!(await files.exists(path))) await files.copyAsset(asset, path);
	return files.uriOf(path);
}

async function unpackScene({ localPath, imageHash }) {
	const [view, thumbnail] = await Promise.all(
		assets[localPath].map((asset, size) =>
			unpack(asset, `${size}-${localPath}`),
		),
	);
	return [imageHash, { thumbnail, view, original: view }];
}

/** The bundled tour, for Panorama. It never enters an account's database. */
export async function openSampleTour() {
	const contents = tourContents(records.tour, records.entries);
	const pictures = await Promise.all(contents.scenes.map(unpackScene));
	return {
		tour: describeTour(contents),
		pictures: Object.fromEntries(pictures),
	};
}
