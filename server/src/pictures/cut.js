import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { levelsOf, PLAN } from '@tours/viewer/sources/cutLayout';
import { decode, openPhoto } from './photo.js';
import { cutTiles } from './tiles.js';
import { cutCard, cutView } from './views.js';

function cutPlan(file, write) {
	const side = PLAN.longestSide;
	const plan = decode(file).resize(side, side, {
		fit: 'inside',
		withoutEnlargement: true,
	});
	return write(PLAN.name, plan.webp({ quality: 80 }));
}

/** Writes each cut of one image into its folder, decoding as seldom as it can. */
export default async function cutImage({ file, cuts }) {
	let photo, openedFor;
	for (const { recipe, folder } of cuts) {
		await mkdir(folder, { recursive: true });
		const write = (name, pipeline) => pipeline.toFile(join(folder, name));
		if (recipe.kind === 'plan') {
			await cutPlan(file, write);
			continue;
		}

		// Two scenes may share a photo and blur it differently.
		const levels = levelsOf(recipe.width);
		const wanted = JSON.stringify([recipe.width, recipe.blurs]);
		if (wanted !== openedFor)
			photo = await openPhoto(file, levels, recipe.blurs);
		openedFor = wanted;

		if (recipe.kind === 'tiles') await cutTiles(photo, levels, write);
		else if (recipe.kind === 'view') await cutView(photo, recipe, write);
		else await cutCard(photo, recipe, write);
	}
}
