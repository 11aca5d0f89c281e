import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/theme';
import { Text } from '../Text/Text';
import { styles } from './styles';

/** Fills the room that it is given, while something loads. */
export function Spinner({ label }) {
	const { t } = useTranslation();
	return (
		<View style={styles.room}>
			<ActivityIndicator
				size="large"
				color={colors.ink}
				aria-label={label ?? t('loading')}
			/>
			{Boolean(label) && <Text color="secondary">{label}</Text>}
		</View>
	);
}
