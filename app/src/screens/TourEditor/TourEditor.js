import { movePin } from '@tours/core/edits/scenes';
import { requireScenes } from '@tours/core/tourJson';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Globe from 'lucide-react-native/icons/globe';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Text } from '@/components/atoms';
import {
	EmptyState,
	PendingScenes,
	SceneMap,
	Tabs,
	Toolbar,
	UndoRedo,
} from '@/components/molecules';
import { Page } from '@/components/template';
import { attempt } from '@/editing/commands';
import { floorMenu } from '@/editing/floorCommands';
import { addSceneMenu, sceneMenu } from '@/editing/sceneCommands';
import { tourScreen } from '@/editing/tourScreen';
import { useLinks } from '@/editing/useLinks';
import { notifyError } from '@/services/dialogs';
import { SceneStrip } from './SceneStrip';
import { StripHeader } from './StripHeader';
import { styles } from './styles';
import { useStripPages } from './useStripPages';

// Below this height, in points of unscaled text, the tip would crowd out the map.
const ROOM_FOR_TIP = 640;

export const TourEditor = tourScreen(function TourEditor({ tour, navigation }) {
	const { t } = useTranslation('builder');
	const { contents } = tour;
	const { height, fontScale } = useWindowDimensions();
	const links = useLinks(tour);
	const strip = useStripPages(contents, tour.currentSceneId);
	const { floorId, showFloor } = strip;
	const context = { tour, navigation, showFloor };
	const isEmpty = contents.scenes.length === 0;
	const dropPin = useCallback(pin => attempt(tour, movePin, pin), [tour]);

	const open = (screen, params) =>
		navigation.navigate(screen, { tourId: tour.id, ...params });
	const openScene = sceneId => open('HotspotEditor', { sceneId });
	const openWithScenes = screen => () => {
		try {
			requireScenes(contents);
			open(screen);
		} catch (error) {
			notifyError(error);
		}
	};
	const showChange = entries => {
		const scene = entries.find(({ type }) => type === 'scene')?.record;
		if (scene && !scene.deletedAt && scene.floorId !== floorId) {
			showFloor(scene.floorId);
		}
	};

	const tools = [
		{
			title: t('add.title'),
			icon: Plus,
			tone: isEmpty ? 'action' : 'plain',
			onPress: () => addSceneMenu(context, floorId),
		},
		{
			title: t('preview.title'),
			icon: Play,
			tone: isEmpty ? 'plain' : 'action',
			onPress: openWithScenes('Preview'),
		},
		{
			title: t('exportZip'),
			icon: FileArchive,
			onPress: openWithScenes('ExportZip'),
		},
		{
			title: t('publish'),
			icon: Globe,
			// An emptied tour may still have a link to take down.
			onPress: contents.tour.publicSlug
				? () => open('Publish')
				: openWithScenes('Publish'),
		},
	];

	return (
		<Page
			title={contents.tour.title}
			subtitle={t('sceneCount', { count: contents.scenes.length })}
			headerActions={
				<>
					<UndoRedo tour={tour} onStep={showChange} />
					<IconButton
						icon={Settings}
						label={t('settings.title')}
						onPress={() => open('TourSettings')}
					/>
				</>
			}
			actions={<Toolbar tools={tools} />}
		>
			<Tabs
				tabs={contents.floors.map(({ id, name }) => ({ key: id, title: name }))}
				selectedKey={floorId}
				onSelect={showFloor}
				onLongPress={id => floorMenu(context, id)}
				trailing={
					<IconButton
						icon={EllipsisVertical}
						label={t('floor.options')}
						style={styles.floorMenu}
						onPress={() => floorMenu(context, floorId)}
					/>
				}
			/>
			<PendingScenes tourId={tour.id} />
			{isEmpty ? (
				<EmptyState
					icon={HousePlus}
					title={t('empty.title')}
					text={t('empty.text')}
				/>
			) : (
				<View style={[styles.fill, strip.isBeside && styles.row]}>
					<View style={styles.fill}>
						{contents.scenes.length > 1 && contents.hotspots.length === 0 && (
							<View style={styles.hint}>
								<Text variant="strong" maxFontSizeMultiplier={1.3}>
									{t('map.hint')}
								</Text>
								{height / fontScale > ROOM_FOR_TIP && (
									<Text variant="small" color="secondary">
										{t('map.tip')}
									</Text>
								)}
							</View>
						)}
						<SceneMap
							key={floorId}
							contents={contents}
							floorId={floorId}
							sceneId={tour.currentSceneId}
							gaze={tour.gaze}
							bearings={links.bearings}
							onScenePress={openScene}
							onPinMove={dropPin}
						/>
					</View>
					<View
						style={
							strip.isBeside
								? [styles.beside, { width: strip.width }]
								: styles.beneath
						}
					>
						<StripHeader links={links} tour={tour} strip={strip} open={open} />
						<SceneStrip
							tour={tour}
							strip={strip}
							onOpen={openScene}
							onMenu={scene => sceneMenu(context, scene)}
						/>
					</View>
				</View>
			)}
		</Page>
	);
});
