import { layOutMap } from '@tours/core/mapLayout';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';

/** A floor's pins, in 0..1, with all that the map says about each. */
export function floorPins(contents, floorId, bearings) {
	const { floors, scenes, hotspots, startSceneId } = contents;
	const places = layOutMap(contents, bearings);
	const storeys = new Map(floors.map(({ id }, storey) => [id, storey]));
	const storeyOf = new Map(
		scenes.map(scene => [scene.id, storeys.get(scene.floorId)]),
	);
	const pins = new Map(
		scenes
			.filter(scene => scene.floorId === floorId)
			.map(({ id, name }, index) => [
				id,
				{
					id,
					name,
					number: index + 1,
					...places.get(id),
					icons: id === startSceneId ? [Flag] : [],
					hasExit: scenes.length === 1,
					crowded: { x: 0, y: 0 },
				},
			]),
	);
	for (const { sceneId, targetSceneId } of hotspots) {
		const [pin, target] = [pins.get(sceneId), pins.get(targetSceneId)];
		if (!pin) continue;
		pin.hasExit = true;
		if (target) {
			pin.crowded.x += target.x - pin.x;
			pin.crowded.y += target.y - pin.y;
			continue;
		}
		const isUp = storeyOf.get(targetSceneId) > storeyOf.get(sceneId);
		pin.icons = [...new Set([...pin.icons, isUp ? ArrowUp : ArrowDown])];
	}
	return [...pins.values()];
}
