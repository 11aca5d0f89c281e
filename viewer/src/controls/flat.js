import { html } from './dom.js';
import { hotspotButton } from './markers.js';
import { walk } from './turning.js';
import { words } from './words.js';

/** Without WebGL: the room as a flat picture, with its links and labels. */
export function addFlatView(stage, flatUrlOf) {
	const view = html('div', { class: 'flat' });

	function show() {
		const { scene } = stage;
		const picture = html('img', {
			src: flatUrlOf(scene),
			alt: words.flatPicture(scene.name),
		});
		const doors = scene.hotspots
			.filter(hotspot => stage.sceneOf(hotspot.targetSceneId))
			.map(hotspot => {
				const button = hotspotButton(stage, hotspot);
				button.addEventListener('click', () => walk(stage, hotspot));
				return button;
			});
		const labels = scene.labels.map(({ title, text }) =>
			html('p', {}, html('strong', {}, title), ` ${text}`),
		);
		view.replaceChildren(picture, html('div', {}, ...doors), ...labels);
	}

	stage.element.append(view);
	stage.on('scene', show);
	stage.on('tour', show);
	if (stage.scene) show();
}
