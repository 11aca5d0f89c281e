// How photos that await review become scenes. A pending scene has the
// `floorId` it was added on, and `name` and `startsFloor` from its review.

/** Photos with no capture time follow the others, in the order given. */
export const inCaptureOrder = scenes => [
	...scenes
		.filter(scene => scene.capturedAt)
		.sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt)),
	...scenes.filter(scene => !scene.capturedAt),
];

const fold = name => name.trim().toLowerCase();

/** Hands out `nameFor(number)` for rising numbers, skipping names in use. */
export function nameDispenser(takenNames, nameFor, firstNumber = 1) {
	const taken = new Set(takenNames.map(fold));
	let number = firstNumber;
	return () => {
		while (taken.has(fold(nameFor(number)))) number++;
		return nameFor(number++);
	};
}

const namesOf = records => records.map(({ name }) => name ?? '');

/**
 * Gives each pending scene its final name and floor, as `addScenes` takes
 * them. Each `startsFloor` lifts that scene and all later ones by one floor.
 */
export function planScenes(contents, pending, { sceneName, floorName }) {
	const nextSceneName = nameDispenser(
		namesOf([...contents.scenes, ...pending]),
		sceneName,
		contents.scenes.length + 1,
	);
	const floors = [...contents.floors];
	const nextFloorName = nameDispenser(
		namesOf(floors),
		floorName,
		floors.length + 1,
	);

	let lift = 0;
	return pending.map(scene => {
		if (scene.startsFloor) lift++;
		const origin = contents.floors.findIndex(({ id }) => id === scene.floorId);
		const storey = Math.max(0, origin) + lift;
		while (floors.length <= storey) floors.push({ name: nextFloorName() });
		const floor = floors[storey];
		// Drawn for every scene, so that naming one renumbers no other.
		const defaultName = nextSceneName();
		return {
			...scene,
			name: scene.name?.trim() || defaultName,
			defaultName,
			floorId: floor.id,
			floorName: floor.name,
			newFloorName: floor.id ? undefined : floor.name,
		};
	});
}
