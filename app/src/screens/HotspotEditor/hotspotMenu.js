import {
	deleteHotspots,
	labelHotspot,
	moveHotspot,
	retargetHotspot,
} from '@tours/core/edits/hotspots';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { announce, askAndApply, attempt, menu, t } from '@/editing/commands';

/** `pickTarget(point)` asks for the scene that a point should lead to. */
export function hotspotMenu({ tour, linker, pickTarget }, hotspotId) {
	const hotspot = linker.exits.find(({ id }) => id === hotspotId);
	if (!hotspot) return;
	const { sceneId, targetSceneId } = hotspot;
	const { name } = tour.sceneById.get(targetSceneId);
	const wayBack = linker.linkBetween(targetSceneId, sceneId);
	const remove = (title, hotspotIds) => ({
		title: t(title),
		icon: Trash,
		danger: true,
		run: async () =>
			(await attempt(tour, deleteHotspots, { hotspotIds })) &&
			announce(tour, t('hotspot.deleted', { count: hotspotIds.length })),
	});

	async function retarget() {
		const target = await pickTarget(hotspot);
		const args = { hotspotId, targetSceneId: target?.id };
		if (target) await attempt(tour, retargetHotspot, args);
	}

	menu(t('hotspot.title', { name }), [
		{
			title: t('hotspot.walk', { name }),
			icon: DoorOpen,
			run: () => linker.walk(hotspotId),
		},
		!wayBack && {
			title: t('hotspot.addWayBack'),
			icon: CornerUpLeft,
			run: () => linker.askWayBack(targetSceneId, sceneId),
		},
		{ title: t('hotspot.retarget'), icon: Shuffle, run: retarget },
		{
			title: t('hotspot.label'),
			detail: hotspot.label,
			icon: Tag,
			run: () =>
				askAndApply(
					tour,
					{
						title: t('hotspot.label'),
						text: t('hotspot.labelHint', { name }),
						label: t('hotspot.labelField'),
						value: hotspot.label ?? '',
					},
					labelHotspot,
					label => ({ hotspotId, label }),
				),
		},
		{
			title: t('hotspot.move'),
			detail: t('hotspot.moveDetail'),
			icon: Crosshair,
			run: () =>
				attempt(tour, moveHotspot, { hotspotId, ...linker.aimedPoint() }),
		},
		remove('hotspot.delete', [hotspotId]),
		wayBack && remove('hotspot.deleteBoth', [hotspotId, wayBack.id]),
	]);
}
