import { html } from './dom.js';
import { openSheet } from './sheet.js';
import { words } from './words.js';

/** Each floor that has scenes, with them. */
export const floorsOf = ({ floors, scenes }) =>
	floors
		.map(floor => ({
			...floor,
			scenes: scenes.filter(scene => scene.floorId === floor.id),
		}))
		.filter(floor => floor.scenes.length > 0);

export function openRooms(stage) {
	const floors = floorsOf(stage.tour);
	const row = ({ id, name }) =>
		html(
			'li',
			{},
			html(
				'button',
				{
					class: 'room',
					'aria-current': id === stage.scene.id ? 'location' : null,
					onclick() {
						close();
						if (id !== stage.scene.id) stage.go(id);
					},
				},
				name,
			),
		);
	const close = openSheet(
		stage,
		words.rooms,
		...floors.flatMap(floor => [
			floors.length > 1 && html('h3', {}, floor.name),
			html('ul', {}, ...floor.scenes.map(row)),
		]),
	);
	document.querySelector('.room[aria-current]').focus();
}
