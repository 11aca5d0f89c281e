import {
	addFloor,
	deleteFloor,
	moveFloor,
	renameFloor,
} from '@tours/core/edits/floors';
import { resetPins } from '@tours/core/edits/scenes';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { announce, askAndApply, attempt, menu, t } from './commands';

async function addNamedFloor(tour, showFloor) {
	const number = tour.contents.floors.length + 1;
	const question = {
		title: t('floor.add'),
		value: t('importing:defaultFloor', { number }),
	};
	if (await askAndApply(tour, question, addFloor, name => ({ name }))) {
		showFloor(tour.contents.floors.at(-1).id);
	}
}

export function floorMenu({ tour, navigation, showFloor }, floorId) {
	const { floors, scenes } = tour.contents;
	const index = floors.findIndex(({ id }) => id === floorId);
	const { name, tourId } = floors[index];
	const here = scenes.filter(scene => scene.floorId === floorId);
	const heir = floors.find(({ id }) => id !== floorId);
	const move = (by, title, icon) =>
		floors[index + by] && {
			title: t(title, { name: floors[index + by].name }),
			icon,
			run: () => attempt(tour, moveFloor, { floorId, index: index + by }),
		};

	return menu(name, [
		{
			title: t('floor.add'),
			icon: Plus,
			run: () => addNamedFloor(tour, showFloor),
		},
		{
			title: t('floor.rename'),
			icon: Pencil,
			run: () =>
				askAndApply(
					tour,
					{ title: t('floor.rename'), value: name },
					renameFloor,
					text => ({ floorId, name: text }),
				),
		},
		{
			title: t('floor.plan'),
			detail: t('floor.planDetail'),
			icon: MapIcon,
			run: () => navigation.navigate('FloorPlan', { tourId, floorId }),
		},
		here.some(scene => !scene.autoPin) && {
			title: t('floor.resetPins'),
			detail: t('floor.resetPinsDetail'),
			icon: Waypoints,
			run: () => attempt(tour, resetPins, { floorId }),
		},
		move(1, 'floor.moveAbove', ArrowUp),
		move(-1, 'floor.moveBelow', ArrowDown),
		heir && {
			title: t('floor.delete'),
			detail:
				here.length > 0 &&
				t('floor.deleteDetail', { count: here.length, name: heir.name }),
			icon: Trash,
			danger: true,
			run: async () =>
				(await attempt(tour, deleteFloor, { floorId })) &&
				announce(tour, t('deleted', { name })),
		},
	]);
}
