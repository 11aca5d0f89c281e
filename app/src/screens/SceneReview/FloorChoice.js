import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Text } from '@/components/atoms';
import { styles } from './styles';

export function FloorChoice({ floors, planned, onChange }) {
	const { t } = useTranslation('importing');
	return (
		<View role="radiogroup" aria-label={t('floor')} style={styles.choice}>
			<Text variant="tag" aria-hidden>
				{t('floor')}
			</Text>
			<View style={styles.floors}>
				{floors.map(({ id, name }) => (
					<Chip
						key={id}
						title={name}
						selected={planned.floorId === id}
						onPress={() => onChange({ floorId: id, startsFloor: false })}
					/>
				))}
				<Chip
					icon={Plus}
					title={planned.newFloorName ?? t('newFloor')}
					selected={Boolean(planned.newFloorName)}
					onPress={() =>
						onChange({ floorId: floors.at(-1).id, startsFloor: true })
					}
				/>
			</View>
		</View>
	);
}
