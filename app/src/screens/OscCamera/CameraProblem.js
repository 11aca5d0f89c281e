import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { messageOf } from '@/services/dialogs';
import { styles } from './styles';

export function CameraProblem({ error }) {
	const { t } = useTranslation('osc');
	const key = `problems.${error.kind ?? 'notKept'}`;
	return (
		<View role="alert" aria-live="assertive" style={styles.problem}>
			<Text variant="heading">{t(`${key}.title`)}</Text>
			<Text>{t(`${key}.text`, { reason: messageOf(error) })}</Text>
		</View>
	);
}
