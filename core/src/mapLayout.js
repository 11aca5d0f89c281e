/**
 * Each scene's pin, by id: `x` and `y` in 0..1, and `heading`, the direction
 * of the scene's yaw 0 on the map, clockwise from the top.
 */
export const layOutMap = ({ scenes }) =>
	new Map(
		scenes.map(({ id, mapX, mapY }) => [id, { x: mapX, y: mapY, heading: 0 }]),
	);
