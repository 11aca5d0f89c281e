import { imageKeyOf } from '@tours/core/records';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/atoms';
import { useStore } from '@/store';
import { SceneImageStore } from '@/store/SceneImageStore';
import { styles } from './styles';

/** A flat picture of a scene, 2:1 unless `style` sizes it. Needs no WebGL. */
export const SceneThumbnail = observer(function SceneThumbnail({
	scene,
	style,
}) {
	const key = scene && imageKeyOf('scene', scene);
	const picture = useStore(SceneImageStore).pictureOf(key);
	const { width, height, flex } = StyleSheet.flatten(style) ?? {};
	const isSized = Boolean((width && height) || flex);
	return (
		<View aria-hidden style={[styles.frame, !isSized && styles.wide, style]}>
			{picture ? (
				<Image
					source={{ uri: picture.thumbnail }}
					recyclingKey={key}
					contentFit="cover"
					// The file is its own disk cache.
					cachePolicy="memory"
					alt=""
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Icon as={ImageOff} color="secondary" />
			)}
		</View>
	);
});
