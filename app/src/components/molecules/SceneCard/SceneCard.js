import { imageKeyOf } from '@tours/core/records';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from '@/store';
import { SceneImageStore } from '@/store/SceneImageStore';
import { Text, Touchable } from '@/components/atoms';
import { SceneThumbnail } from '../SceneThumbnail/SceneThumbnail';
import { styles } from './styles';

/** A scene's picture and name, as a button. `badge` lies on the picture. */
export const SceneCard = observer(function SceneCard({
	scene,
	number,
	badge,
	selected,
	style,
	...props
}) {
	const { t } = useTranslation('builder');
	const isHere = useStore(SceneImageStore).has(imageKeyOf('scene', scene));
	const color = selected ? 'ground' : 'ink';
	return (
		<Touchable
			aria-label={scene.name}
			style={[styles.card, selected && styles.selected, style]}
			{...props}
		>
			{isHere ? (
				<SceneThumbnail scene={scene} />
			) : (
				<View style={styles.waiting}>
					<Text variant="small" color="secondary" maxFontSizeMultiplier={1}>
						{t('scene.downloading')}
					</Text>
				</View>
			)}
			<View style={styles.caption}>
				{number !== undefined && (
					<Text variant="tag" color={color} maxFontSizeMultiplier={1.2}>
						{number}
					</Text>
				)}
				<Text
					variant="small"
					color={color}
					numberOfLines={1}
					maxFontSizeMultiplier={1.2}
					style={styles.name}
				>
					{scene.name}
				</Text>
			</View>
			<View style={styles.badge}>{badge}</View>
		</Touchable>
	);
});
