import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { space } from '@/theme';

const CAPTION_HEIGHT = 32;
const SIDE_PANEL_WIDTH = 390;

function gridFor(window) {
	const isBeside = window.width > window.height;
	const width = isBeside
		? Math.min(SIDE_PANEL_WIDTH, window.width / 2)
		: window.width;
	const columns = width < 600 ? 3 : 4;
	const cardWidth = Math.floor(
		(width - 2 * space.l - (columns - 1) * space.s) / columns,
	);
	const rowHeight = Math.ceil(cardWidth / 2) + CAPTION_HEIGHT + space.s;
	const room = isBeside ? window.height - 250 : window.height * 0.25;
	const rows = Math.max(1, Math.floor(room / rowHeight));
	return { isBeside, width, columns, rows, cardWidth, rowHeight };
}

function pagesOf({ floors, scenes }, perPage) {
	return floors.flatMap(({ id: floorId }) => {
		const here = scenes.filter(scene => scene.floorId === floorId);
		const length = Math.max(1, Math.ceil(here.length / perPage));
		return Array.from({ length }, (_, part) => ({
			floorId,
			part,
			firstNumber: part * perPage + 1,
			scenes: here.slice(part * perPage, (part + 1) * perPage),
		}));
	});
}

/**
 * The scene strip is one run of pages through every floor, so paging past a
 * floor's last scenes moves to the next floor. It follows the current scene.
 */
export function useStripPages(contents, currentSceneId) {
	const grid = gridFor(useWindowDimensions());
	const pages = pagesOf(contents, grid.columns * grid.rows);
	const [chosen, setChosen] = useState(null);

	const wanted =
		chosen?.whileAt === currentSceneId
			? ({ floorId, part }) => floorId === chosen.floorId && part <= chosen.part
			: ({ scenes }) => scenes.some(({ id }) => id === currentSceneId);
	const index = Math.max(0, pages.findLastIndex(wanted));
	const show = ({ floorId, part = 0 }) =>
		setChosen({ floorId, part, whileAt: currentSceneId });

	const fullest = Math.max(...pages.map(page => page.scenes.length), 1);
	const height = Math.ceil(fullest / grid.columns) * grid.rowHeight + space.xs;
	return {
		...grid,
		height,
		pages,
		index,
		floorId: pages[index].floorId,
		showPage: next => pages[next] && show(pages[next]),
		showFloor: floorId => show({ floorId }),
	};
}
