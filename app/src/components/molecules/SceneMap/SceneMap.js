import { frameOf, pinGap } from '@tours/core/mapLayout';
import { Image } from 'expo-image';
import Shrink from 'lucide-react-native/icons/shrink';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/atoms';
import { useStore } from '@/store';
import { SceneImageStore } from '@/store/SceneImageStore';
import { proposedLines } from './drawing';
import { floorPins } from './floorPins';
import { MapDrawing } from './MapDrawing';
import { mapGestures } from './mapGestures';
import { MapView } from './MapView';
import { PinButtons, ProposalButtons, StairButtons } from './PinButtons';
import { stairMarks } from './stairMarks';
import { styles } from './styles';

const LARGEST_PIN = 15;
// Smaller pins are plain dots until the map is zoomed.
const SMALLEST_BUTTON = 8;

// Small pins take more of the gap between them, so that they stay readable.
const radiusFor = gap =>
	Math.min(LARGEST_PIN, Math.max(0.3 * gap, Math.min(9, 0.38 * gap), 2));

function onScreen(pins, { rect, dragged }) {
	return pins.map(pin => {
		const { x, y } = pin.id === dragged?.sceneId ? dragged : pin;
		return {
			...pin,
			x: rect.left + x * rect.width,
			y: rect.top + y * rect.height,
		};
	});
}

/**
 * One floor's pins and links, over its plan if it has one. `sceneId` is
 * highlighted, with a cone towards the observable `gaze.yaw`. `proposals` are
 * links not yet made, each `{id, a: {sceneId}, b: {sceneId}}`. Pins can be
 * dragged if there is an `onPinMove`, and a `still` map is only a picture.
 */
export const SceneMap = observer(function SceneMap({
	contents,
	floorId,
	sceneId,
	gaze,
	bearings,
	proposals = [],
	still = false,
	onScenePress,
	onProposalPress,
	onPinMove,
	style,
}) {
	const { t } = useTranslation('builder');
	const images = useStore(SceneImageStore);
	const floor =
		contents.floors.find(({ id }) => id === floorId) ?? contents.floors[0];
	const { width, height } = frameOf(floor);
	const view = useMemo(() => new MapView({ width, height }), [width, height]);
	const laidOut = useMemo(
		() => floorPins(contents, floor.id, bearings),
		[contents, floor.id, bearings],
	);
	const gesture = useMemo(
		() =>
			mapGestures(
				view,
				() => (onPinMove ? onScreen(laidOut, view) : []),
				onPinMove,
			),
		[view, laidOut, onPinMove],
	);

	const { box, rect } = view;
	const pins = onScreen(laidOut, view);
	const proposed = proposedLines(proposals, pins);
	const stairs = stairMarks(contents, proposals, pins, box);
	const gap = pinGap(view.frame, pins.length) * view.scale;
	const radius = radiusFor(gap);
	const plan = floor.planHash && images.pictureOf(floor.planHash);
	const isInBox = ({ x, y }) =>
		x >= 0 && y >= 0 && x <= box.width && y <= box.height;
	const pressProposal = id => view.hasMoved || onProposalPress(id);

	const canvas = (
		<View
			// A new frame is measured afresh.
			key={`${width} ${height}`}
			testID="scene-map"
			collapsable={false}
			style={styles.canvas}
			onLayout={({ nativeEvent }) => view.resize(nativeEvent.layout)}
		>
			{Boolean(plan) && (
				<Image
					source={{ uri: plan.view }}
					accessibilityLabel={t('map.plan', { name: floor.name })}
					contentFit="fill"
					style={[styles.plan, rect]}
				/>
			)}
			{box.width > 0 && (
				<MapDrawing
					{...{
						box,
						pins,
						radius,
						sceneId,
						gaze,
						proposed,
						stairs,
					}}
					hotspots={contents.hotspots}
				/>
			)}
			{onProposalPress && radius >= SMALLEST_BUTTON && (
				<>
					<ProposalButtons proposed={proposed} onPress={pressProposal} />
					<StairButtons stairs={stairs} onPress={pressProposal} />
				</>
			)}
			{!still && radius >= SMALLEST_BUTTON && (
				<PinButtons
					{...{ box, radius, sceneId, proposed, stairs }}
					pins={pins.filter(isInBox)}
					onPress={id => view.hasMoved || onScenePress?.(id)}
				/>
			)}
		</View>
	);

	if (still) return <View style={[styles.map, style]}>{canvas}</View>;
	return (
		<View style={[styles.map, style]}>
			<GestureDetector key={`${width} ${height}`} gesture={gesture}>
				{canvas}
			</GestureDetector>
			<View style={styles.zoom}>
				{view.zoom > 1 && (
					<IconButton
						icon={Shrink}
						label={t('map.fit')}
						onPress={() => view.zoomBy(0)}
					/>
				)}
				<IconButton
					icon={ZoomIn}
					label={t('map.zoomIn')}
					onPress={() => view.zoomBy(1.8)}
				/>
			</View>
		</View>
	);
});
