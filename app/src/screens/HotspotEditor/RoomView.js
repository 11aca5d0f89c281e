import { moveHotspot } from '@tours/core/edits/hotspots';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/atoms';
import { Crosshair, EditedPanorama, SceneMap } from '@/components/molecules';
import { attempt } from '@/editing/commands';
import { styles } from './styles';

/** The room with its crosshair and map. `trialTilt` is a levelling not yet saved. */
export const RoomView = observer(function RoomView({
	tour,
	linker,
	bearings,
	trialTilt,
	onHotspotPress,
	onMapPress,
}) {
	const { t } = useTranslation('builder');
	const { sceneId, scene } = linker;
	const patch = useMemo(
		() => ({ ...trialTilt, labels: [], locksBlurs: true }),
		[trialTilt],
	);
	return (
		<EditedPanorama
			tour={tour}
			sceneId={sceneId}
			patch={patch}
			view={linker.view}
			onView={view => linker.look(view)}
			onMarkerPress={({ id }) => onHotspotPress(id)}
			onMarkerMove={({ id, yaw, pitch }) =>
				attempt(tour, moveHotspot, { hotspotId: id, yaw, pitch })
			}
		>
			<Crosshair />
			{onMapPress && tour.contents.scenes.length > 1 && (
				<Touchable
					aria-label={t('link.map')}
					style={styles.miniMap}
					onPress={onMapPress}
				>
					<View style={styles.miniMapFace}>
						<SceneMap
							still
							contents={tour.contents}
							floorId={scene.floorId}
							sceneId={sceneId}
							gaze={tour.gaze}
							bearings={bearings}
						/>
					</View>
				</Touchable>
			)}
		</EditedPanorama>
	);
});
