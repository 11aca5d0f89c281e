import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View } from 'react-native';
import { DownloadNotice } from '../DownloadNotice/DownloadNotice';
import { Panorama } from '../Panorama/Panorama';
import { styles } from './styles';

/**
 * A scene of a TourStore, open for editing, under `children`. `patch`
 * overrides fields of its description, to hide markers or try a value out.
 */
export const EditedPanorama = observer(function EditedPanorama({
	tour,
	sceneId,
	patch,
	tripodCover,
	children,
	...props
}) {
	const { description, pictures } = tour;
	const shown = useMemo(
		() => ({
			...description,
			tripodCover: tripodCover ?? description.tripodCover,
			scenes: description.scenes.map(scene =>
				scene.id === sceneId ? { ...scene, ...patch } : scene,
			),
		}),
		[description, sceneId, patch, tripodCover],
	);
	return (
		<>
			<DownloadNotice tour={tour} sceneId={sceneId} />
			<View style={styles.room}>
				<Panorama
					mode="edit"
					tour={shown}
					pictures={pictures}
					sceneId={sceneId}
					{...props}
				/>
				{children}
			</View>
		</>
	);
});
