// A link to a room and view: ?room=ID&yaw=40&pitch=0&fov=60

const numberIn = (text, limit) => {
	const value = Number.parseFloat(text);
	return Math.abs(value) <= limit ? value : undefined;
};

/** Reads a parsed query. Whatever is missing or senseless is left out. */
export const placeOf = ({ room, yaw, pitch, fov }) => ({
	sceneId: room,
	view: {
		yaw: numberIn(yaw, 360),
		pitch: numberIn(pitch, 90),
		fov: numberIn(fov, 180),
	},
});

export const currentPlace = () =>
	placeOf(Object.fromEntries(new URLSearchParams(location.search)));

/** An unzoomed view names no angle, so that it suits whichever screen opens it. */
export function addressOf({ scene, view, camera }) {
	const url = new URL(location.href);
	const set = (name, value) => url.searchParams.set(name, +value.toFixed(2));
	url.searchParams.set('room', scene.id);
	set('yaw', view.yaw);
	set('pitch', view.pitch);
	if (camera.isOpening) url.searchParams.delete('fov');
	else set('fov', view.fov);
	return url.href;
}
