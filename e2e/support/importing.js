import { button, pickFiles } from './flows.js';

/** From the tour editor, picks paths or `{name, buffer}` from the library. */
export async function importPhotos(page, files) {
	await button(page, 'Add scene').click();
	await pickFiles(page, files, () =>
		button(page, 'Import 360° from library').click(),
	);
}
