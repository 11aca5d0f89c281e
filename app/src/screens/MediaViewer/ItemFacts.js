import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@/components/atoms';
import { formatDuration, useMediaWords } from '@/hooks/useMediaWords';
import { styles } from './styles';

export function ItemFacts({ item, isCover }) {
	const { t } = useTranslation('media');
	const words = useMediaWords();
	const facts = [
		item.width && `${item.width}×${item.height}`,
		item.durationSec !== null && formatDuration(item.durationSec),
		words.size(item.bytes),
		item.lens && t(`lens.${item.lens}`),
		item.mode && t(`mode.${item.mode}`),
		item.sharedAt
			? t('sharedOn', { date: new Date(item.sharedAt).toLocaleDateString() })
			: t('notShared'),
	];
	return (
		<View style={styles.facts}>
			<View style={styles.headline}>
				<Text variant="strong" numberOfLines={2} style={styles.fill}>
					{[item.room ?? t('room.none'), item.caption]
						.filter(Boolean)
						.join(' · ')}
				</Text>
				{isCover && <Badge title={t('cover')} tone="ink" />}
			</View>
			<Text variant="small" color="secondary">
				{facts.filter(Boolean).join(' · ')}
			</Text>
		</View>
	);
}
