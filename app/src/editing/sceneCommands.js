import {
	deleteScene,
	moveScene,
	renameScene,
	setStartScene,
} from '@tours/core/edits/scenes';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { canCaptureWithPhone } from '@/services/captureSupport';
import { announce, askAndApply, attempt, menu, t } from './commands';

const importItems = (navigation, params) =>
	[
		['library', Images],
		['files', Folder],
	].map(([from, icon]) => ({
		title: t(`add.${from}`),
		icon,
		run: () => navigation.navigate('ImportScenes', { ...params, from }),
	}));

export function addSceneMenu({ tour, navigation }, floorId) {
	const params = { tourId: tour.id, floorId };
	return menu(t('add.title'), [
		...importItems(navigation, params),
		canCaptureWithPhone() && {
			title: t('add.phone'),
			detail: t('add.phoneDetail'),
			icon: Smartphone,
			run: () => navigation.navigate('PhoneCapture', params),
		},
		{
			title: t('add.osc'),
			detail: t('add.oscDetail'),
			icon: Camera,
			run: () => navigation.navigate('OscCamera', params),
		},
	]);
}

export const askSceneName = (tour, scene) =>
	askAndApply(
		tour,
		{ title: t('scene.rename'), value: scene.name },
		renameScene,
		name => ({ sceneId: scene.id, name }),
	);

export const startAt = async (tour, { id, name }) =>
	(await attempt(tour, setStartScene, { sceneId: id })) &&
	announce(tour, t('scene.startSet', { name }));

function reorderMenu(tour, scene, siblings) {
	const others = siblings.filter(other => other !== scene);
	const now = siblings.indexOf(scene);
	const place = (title, index) =>
		index !== now && {
			title,
			run: () => attempt(tour, moveScene, { sceneId: scene.id, index }),
		};
	return menu(t('scene.reorderTitle', { name: scene.name }), [
		place(t('scene.first'), 0),
		...others.map(({ name }, index) =>
			place(t('scene.after', { name }), index + 1),
		),
	]);
}

const floorChoice = (tour, scene, floors) =>
	menu(
		t('scene.moveTitle', { name: scene.name }),
		floors.map(({ id: floorId, name }) => ({
			title: name,
			run: async () =>
				(await attempt(tour, moveScene, { sceneId: scene.id, floorId })) &&
				announce(tour, t('scene.moved', { name: scene.name, floor: name })),
		})),
	);

/** `extras` are a screen's own items. */
export function sceneMenu({ tour, navigation }, scene, extras = []) {
	const { id: sceneId, tourId, floorId, name } = scene;
	const { scenes, floors, startSceneId } = tour.contents;
	const siblings = scenes.filter(other => other.floorId === floorId);
	const otherFloors = floors.filter(({ id }) => id !== floorId);

	return menu(name, [
		{
			title: t('scene.rename'),
			icon: Pencil,
			run: () => askSceneName(tour, scene),
		},
		sceneId !== startSceneId && {
			title: t('scene.start'),
			icon: Flag,
			run: () => startAt(tour, scene),
		},
		...extras,
		{
			title: t('scene.finish'),
			icon: EyeOff,
			run: () => navigation.navigate('SceneFinish', { tourId, sceneId }),
		},
		siblings.length > 1 && {
			title: t('scene.reorder'),
			icon: ArrowLeftRight,
			run: () => reorderMenu(tour, scene, siblings),
		},
		otherFloors.length > 0 && {
			title: t('scene.move'),
			icon: Layers,
			run: () => floorChoice(tour, scene, otherFloors),
		},
		{
			title: t('scene.replace'),
			detail: t('scene.replaceDetail'),
			icon: Replace,
			run: () =>
				menu(
					t('scene.replace'),
					importItems(navigation, { tourId, floorId, replaceSceneId: sceneId }),
				),
		},
		{
			title: t('scene.delete'),
			icon: Trash,
			danger: true,
			run: async () =>
				(await attempt(tour, deleteScene, { sceneId })) &&
				announce(tour, t('deleted', { name })),
		},
	]);
}
