import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { SceneThumbnail } from '../SceneThumbnail/SceneThumbnail';
import { styles } from './styles';

/** A property or tour in a list. Its picture is `uri`, else `scene`, else `icon`. */
export const CoverCard = observer(function CoverCard({
	title,
	detail,
	uri,
	scene,
	icon,
	onPress,
	children,
}) {
	return (
		<Touchable onPress={onPress} style={styles.card}>
			<View aria-hidden style={styles.cover}>
				{uri ? (
					<Image source={{ uri }} recyclingKey={uri} style={styles.picture} />
				) : scene ? (
					<SceneThumbnail scene={scene} style={styles.picture} />
				) : (
					<Icon as={icon} size={32} color="secondary" />
				)}
			</View>
			<View style={styles.words}>
				<Text variant="label" numberOfLines={2}>
					{title}
				</Text>
				{Boolean(detail) && (
					<Text variant="small" color="secondary" numberOfLines={2}>
						{detail}
					</Text>
				)}
				<View style={styles.badges}>{children}</View>
			</View>
		</Touchable>
	);
});
