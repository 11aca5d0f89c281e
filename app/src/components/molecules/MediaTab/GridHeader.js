import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, IconButton, Text } from '@/components/atoms';
import { useMediaWords } from '@/hooks/useMediaWords';
import { styles } from './styles';

export const GridHeader = observer(function GridHeader({ grid }) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const words = useMediaWords();
	const { propertyId } = grid;

	if (grid.isSelecting) {
		const count = grid.selected.length;
		const hasAll = count === grid.shown.length;
		return (
			<View style={[styles.header, styles.selectionHeader]}>
				<IconButton
					icon={X}
					label={t('stopSelecting')}
					onPress={() => grid.stopSelecting()}
				/>
				<Text variant="label" aria-live="polite" style={styles.fill}>
					{t('selected', { count })}
				</Text>
				<Chip
					title={t(hasAll ? 'selectNone' : 'selectAll')}
					onPress={() => grid.select(hasAll ? [] : grid.shown)}
				/>
			</View>
		);
	}
	return (
		<View style={styles.header}>
			<View style={styles.fill}>
				<Text variant="strong">{words.count(grid.items)}</Text>
				<Text variant="small" color="secondary">
					{t('space', { size: words.size(grid.summary?.bytes ?? 0) })}
				</Text>
			</View>
			{grid.items.length > 1 && (
				<IconButton
					icon={ArrowUpDown}
					label={t('order.title')}
					onPress={() => navigation.navigate('MediaOrder', { propertyId })}
				/>
			)}
			<Chip title={t('select')} onPress={() => grid.startSelecting()} />
		</View>
	);
});
