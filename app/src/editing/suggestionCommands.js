import { addHotspots, dismissLinks } from '@tours/core/edits/hotspots';
import i18next from 'i18next';
import { announce, attempt } from './commands';

const t = i18next.getFixedT(null, 'links');

const isLinked = ({ hotspots }, { a, b }) =>
	hotspots.some(
		link => link.sceneId === a.sceneId && link.targetSceneId === b.sceneId,
	);

// Checked in the edit's own turn, so that a double tap cannot link twice.
const linkBothWays = (contents, { suggestions }) =>
	addHotspots(contents, {
		hotspots: suggestions
			.filter(suggestion => !isLinked(contents, suggestion))
			.flatMap(({ a, b }) => [
				{ ...a, targetSceneId: b.sceneId },
				{ ...b, targetSceneId: a.sceneId },
			]),
	});

/** Links each suggestion both ways, as one undo step. */
export async function acceptSuggestions(tour, suggestions) {
	const saved = await attempt(tour, linkBothWays, { suggestions });
	if (saved?.length) announce(tour, t('accepted', { count: saved.length / 2 }));
}

export async function dismissSuggestion(tour, { a, b }) {
	const links = [{ sceneId: a.sceneId, targetSceneId: b.sceneId }];
	if (await attempt(tour, dismissLinks, { links }))
		announce(tour, t('dismissed'));
}
