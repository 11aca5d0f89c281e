import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip, Text } from '@/components/atoms';
import { styles } from './styles';

const stairIcons = { up: ArrowUp, down: ArrowDown };

/** One tap to any room that this one leads to. */
export const DoorBar = observer(function DoorBar({ tour, linker, onAllRooms }) {
	const { t } = useTranslation('builder');
	const { scenes } = tour.description;
	const { hotspots } = scenes.find(({ id }) => id === linker.sceneId);
	return (
		<ScrollView
			key={linker.sceneId}
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.doorBar}
			contentContainerStyle={styles.doors}
		>
			<Chip title={t('link.allRooms')} icon={LayoutGrid} onPress={onAllRooms} />
			{hotspots.map(({ id, targetSceneId, stairs }) => {
				const { name } = tour.sceneById.get(targetSceneId);
				return (
					<Chip
						key={id}
						title={name}
						aria-label={t('hotspot.walk', { name })}
						icon={stairIcons[stairs] ?? ArrowRight}
						onPress={() => linker.walk(id)}
					/>
				);
			})}
			{hotspots.length === 0 && (
				<Text variant="small" color="secondary">
					{t(scenes.length > 1 ? 'link.hint' : 'link.needsTwo')}
				</Text>
			)}
		</ScrollView>
	);
});
