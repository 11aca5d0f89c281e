import { script, style } from '../dist/standalone.js';
import { dataScript, pageShell } from './pages/shell.js';

export { diskCopy } from './pages/diskCopy.js';

/** tour.json for an export: images are paths, and blurs are in their pixels. */
export const staticTour = tour => ({
	...tour,
	floors: tour.floors.map(floor => ({
		...floor,
		plan: floor.plan && { ...floor.plan, image: `plans/${floor.id}.jpg` },
	})),
	scenes: tour.scenes.map(({ blurs, ...scene }) => ({
		...scene,
		image: `scenes/${scene.id}.jpg`,
	})),
});

/** The whole viewer in one file, with the copy of the tour that disk needs. */
export const staticIndexHtml = tour =>
	pageShell({
		title: tour.title,
		style,
		scripts: `${dataScript('tour', tour)}<script>${script}</script>`,
	});
