import Grip from 'lucide-react-native/icons/grip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon, Text } from '@/components/atoms';
import { MediaTile } from '@/components/molecules';
import { useMediaWords } from '@/hooks/useMediaWords';
import { styles } from './styles';

const STEPS = { earlier: -1, later: 1 };

export function OrderCell({ item, index, isCover, drag, onMove }) {
	const { t } = useTranslation('media');
	const words = useMediaWords();
	const { from, to } = drag.places ?? {};
	const pan = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.withTestId(`drag-${index}`)
		.onStart(() => drag.lift(index))
		.onUpdate(event => drag.carry(event))
		.onEnd((_, isDropped) => drag.release(isDropped));

	return (
		<View style={styles.cell}>
			<MediaTile
				item={item}
				isCover={isCover}
				style={index === from && styles.vacated}
			/>
			{index === to && <View style={styles.target} />}
			<GestureDetector gesture={pan}>
				<View
					accessible
					collapsable={false}
					role="img"
					aria-label={t('order.handle', { name: words.label(item, index) })}
					accessibilityActions={Object.keys(STEPS).map(name => ({
						name,
						label: t(`order.${name}`),
					}))}
					onAccessibilityAction={({ nativeEvent }) =>
						onMove(index, index + STEPS[nativeEvent.actionName])
					}
					style={styles.handle}
				>
					<Icon as={Grip} size={18} />
					<Text variant="tag" maxFontSizeMultiplier={1}>
						{index + 1}
					</Text>
				</View>
			</GestureDetector>
		</View>
	);
}
