import ExifReader from 'exifreader';
import { readImageHeader } from '../imageInspection.js';
import { viewOf } from './bytes.js';
import { jpeg } from './jpeg.js';

const includeTags = { exif: ['FocalLengthIn35mmFilm'] };

/** A JPEG's upright size, and `filmFocalMm` if it states its lens as on 35 mm film. */
export async function readLens(source) {
	const { width, height } = await readImageHeader(source);
	const { metadata } = await jpeg.open(source);
	try {
		const tags = ExifReader.loadView(viewOf(metadata), { includeTags });
		return { width, height, filmFocalMm: tags.FocalLengthIn35mmFilm?.value };
	} catch {
		return { width, height };
	}
}
