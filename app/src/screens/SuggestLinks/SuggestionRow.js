import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '@/components/atoms';
import { SceneThumbnail } from '@/components/molecules';
import {
	acceptSuggestions,
	dismissSuggestion,
} from '@/editing/suggestionCommands';
import { styles } from './styles';

export const SuggestionRow = observer(function SuggestionRow({
	tour,
	suggestion,
	onPress,
}) {
	const { t } = useTranslation('links');
	const scenes = [suggestion.a, suggestion.b].map(end =>
		tour.sceneById.get(end.sceneId),
	);
	if (scenes.includes(undefined)) return null;
	const pair = t('pair', { a: scenes[0].name, b: scenes[1].name });
	const isStairs = scenes[0].floorId !== scenes[1].floorId;
	const floorOf = ({ floorId }) =>
		tour.contents.floors.find(({ id }) => id === floorId);
	return (
		<View style={styles.suggestion}>
			<Touchable
				aria-label={t('look', { pair })}
				onPress={onPress}
				style={styles.rooms}
			>
				{scenes.map(scene => (
					<View key={scene.id} style={styles.room}>
						<SceneThumbnail scene={scene} style={styles.picture} />
						<Text variant="small" numberOfLines={1} style={styles.name}>
							{scene.name}
						</Text>
						{isStairs && (
							<Text variant="small" color="secondary" numberOfLines={1}>
								{floorOf(scene).name}
							</Text>
						)}
					</View>
				))}
			</Touchable>
			<IconButton
				icon={X}
				tone="plain"
				label={t('dismissPair', { pair })}
				onPress={() => dismissSuggestion(tour, suggestion)}
			/>
			<IconButton
				icon={Check}
				tone="ink"
				label={t('acceptPair', { pair })}
				onPress={() => acceptSuggestions(tour, [suggestion])}
			/>
		</View>
	);
});
