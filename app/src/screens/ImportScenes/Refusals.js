import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { messageOf } from '@/services/dialogs';
import { styles } from './styles';

export function Refusals({ refusals }) {
	const { t } = useTranslation('importing');
	return (
		<View role="alert" style={styles.refusals}>
			<Text variant="tag" style={styles.refusalsTitle}>
				{t('refused', { count: refusals.length })}
			</Text>
			{refusals.map(({ name, error }, index) => (
				<View key={index} style={styles.refusal}>
					<Text variant="strong" numberOfLines={2}>
						{name ?? t('pickerFailed')}
					</Text>
					<Text variant="small">{messageOf(error)}</Text>
				</View>
			))}
		</View>
	);
}
