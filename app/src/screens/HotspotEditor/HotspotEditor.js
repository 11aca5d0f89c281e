import { setInitialYaw, setLevelling } from '@tours/core/edits/scenes';
import { tiltOf } from '@tours/core/sphere';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { Levelling, Notice, Toolbar, UndoRedo } from '@/components/molecules';
import { Page } from '@/components/template';
import { announce, attempt } from '@/editing/commands';
import { addSceneMenu, sceneMenu, startAt } from '@/editing/sceneCommands';
import { tourScreen } from '@/editing/tourScreen';
import { useLeaveWith } from '@/editing/useLeaveWith';
import { useLinks } from '@/editing/useLinks';
import { DoorBar } from './DoorBar';
import { hotspotMenu } from './hotspotMenu';
import { Linker } from './Linker';
import { RoomView } from './RoomView';
import { styles } from './styles';
import { useScenePicker } from './useScenePicker';

// Below this, the room needs the height more than the door bar does.
const SHORT_SCREEN = 500;
// With large text, the sliders scroll rather than hide the room.
const LEVELLING_SHARE = 0.4;

const Editor = observer(function Editor({
	tour,
	links,
	linker,
	scene,
	navigation,
}) {
	const { t } = useTranslation('builder');
	const { height } = useWindowDimensions();
	const { sheet, pickTarget, pickRoom } = useScenePicker(tour, linker);
	const [isLevelling, setIsLevelling] = useState(false);
	const [trial, setTrial] = useState(null);
	const { sceneId, origin } = linker;
	const { floors, scenes, startSceneId } = tour.contents;
	const context = { tour, navigation, linker, pickTarget };
	const trialTilt = useMemo(
		() => trial && tiltOf({ ...scene, ...trial }),
		[scene, trial],
	);

	async function addHotspot() {
		const point = linker.aimedPoint();
		const target = await pickTarget(point);
		if (target) await linker.link(point, target);
	}

	async function jump() {
		const room = await pickRoom();
		if (room && room.id !== sceneId) linker.goTo(room.id);
	}

	async function openOnThisView() {
		const args = { sceneId, yaw: linker.aimedYaw() };
		if (await attempt(tour, setInitialYaw, args)) {
			announce(tour, t('scene.viewSet', { name: scene.name }));
		}
	}

	async function level(change) {
		await attempt(tour, setLevelling, { ...scene, sceneId, ...change });
		// A further step may have been taken while this one was being saved.
		setTrial(now =>
			now?.pitch === change.pitch && now?.roll === change.roll ? null : now,
		);
	}

	const levelItem = {
		title: t('scene.level'),
		icon: Ruler,
		run: () => setIsLevelling(true),
	};

	const tools = [
		{ title: t('scene.openHere'), icon: ScanEye, onPress: openOnThisView },
		{
			title: t(sceneId === startSceneId ? 'scene.isStart' : 'scene.startHere'),
			icon: Flag,
			tone: sceneId === startSceneId ? 'ink' : 'plain',
			onPress: () => startAt(tour, scene),
		},
		{
			title: t('preview.title'),
			icon: Play,
			onPress: () =>
				navigation.navigate('Preview', {
					tourId: tour.id,
					sceneId,
					yaw: linker.aimedYaw(),
				}),
		},
	];

	const levellingActions = (
		<View style={styles.levelling}>
			<ScrollView style={{ maxHeight: height * LEVELLING_SHARE }}>
				<Levelling
					key={sceneId}
					scene={{ ...scene, ...trial }}
					onChange={setTrial}
					onCommit={level}
				/>
			</ScrollView>
			<Button
				tone="action"
				title={t('common:done')}
				onPress={() => setIsLevelling(false)}
			/>
		</View>
	);

	const wayBackActions = origin && (
		<>
			<Button
				grow
				title={t('link.confirmAndStay')}
				style={styles.wide}
				onPress={() => linker.confirmWayBack({ stay: true })}
			/>
			<Button
				grow
				tone="action"
				title={t('link.confirmAndReturn')}
				style={styles.wide}
				onPress={() => linker.confirmWayBack({ stay: false })}
			/>
		</>
	);

	const usualActions = (
		<>
			<Toolbar tools={tools} />
			<Button
				grow
				tone="action"
				icon={Plus}
				style={styles.wide}
				{...(scenes.length > 1
					? { title: t('link.add'), onPress: addHotspot }
					: {
							title: t('add.title'),
							onPress: () => addSceneMenu(context, scene.floorId),
						})}
			/>
		</>
	);

	return (
		<Page
			title={scene.name}
			subtitle={floors.find(({ id }) => id === scene.floorId).name}
			headerActions={
				<>
					<UndoRedo tour={tour} onStep={entries => linker.reveal(entries)} />
					<IconButton
						icon={EllipsisVertical}
						label={t('scene.options', { name: scene.name })}
						onPress={() => sceneMenu(context, scene, [levelItem])}
					/>
				</>
			}
			actions={isLevelling ? levellingActions : wayBackActions || usualActions}
		>
			<RoomView
				tour={tour}
				linker={linker}
				bearings={links.bearings}
				trialTilt={trialTilt}
				onHotspotPress={id => hotspotMenu(context, id)}
				onMapPress={isLevelling ? null : jump}
			/>
			{origin ? (
				<Notice
					tone="attention"
					text={t('link.aimBack', { name: origin.name })}
					action={{
						title: t('link.skip'),
						onPress: () => linker.skipWayBack(),
					}}
					style={styles.prompt}
				/>
			) : (
				height > SHORT_SCREEN &&
				!isLevelling && (
					<DoorBar tour={tour} linker={linker} onAllRooms={jump} />
				)
			)}
			{sheet}
		</Page>
	);
});

export const HotspotEditor = tourScreen(function HotspotEditor({
	tour,
	route: { params },
	navigation,
}) {
	const links = useLinks(tour);
	const linker = useMemo(
		() => new Linker(tour, links, params),
		[tour, links, params],
	);
	const { sceneId, view, scene } = linker;
	useEffect(() => tour.goTo(sceneId, view.yaw), [tour, sceneId, view]);
	useLeaveWith(scene);
	return scene && <Editor {...{ tour, links, linker, scene, navigation }} />;
});
