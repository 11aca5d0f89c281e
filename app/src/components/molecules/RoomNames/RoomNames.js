import { nameDispenser } from '@tours/core/importPlan';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/atoms';
import { styles } from './styles';

const CHIP_WIDTH = 104;

/** Common rooms, each under its next free name: Bedroom, then Bedroom 2. */
export function RoomNames({ taken, onPick }) {
	const { t } = useTranslation('importing');
	const { fontScale } = useWindowDimensions();
	// Equal widths keep each room in its place as the numbers grow.
	const flexBasis = CHIP_WIDTH * fontScale;
	return (
		<View style={styles.grid}>
			{Object.values(t('rooms', { returnObjects: true })).map(room => {
				const name = nameDispenser(taken, number =>
					number === 1 ? room : t('numberedRoom', { room, number }),
				)();
				return (
					<Chip
						key={room}
						title={name}
						onPress={() => onPick(name)}
						style={[styles.chip, { flexBasis }]}
					/>
				);
			})}
		</View>
	);
}
