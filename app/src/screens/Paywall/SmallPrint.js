import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Text, Touchable } from '@/components/atoms';
import { fetchLegalLinks } from '@/services/api/account/fetchLegalLinks';
import { serverClient } from '@/services/api/client';
import { notifyError } from '@/services/dialogs';
import { styles } from './styles';

export function SmallPrint() {
	const { t } = useTranslation('paywall');
	const { data = {} } = useQuery({
		queryKey: ['legalLinks'],
		queryFn: () => fetchLegalLinks(serverClient),
	});
	const links = Object.entries(data).filter(([, url]) => url);
	return (
		<View>
			<Text variant="small" color="secondary">
				{t('renewal')}
			</Text>
			<View style={styles.offers}>
				{links.map(([name, url]) => (
					<Touchable
						key={name}
						role="link"
						onPress={() => Linking.openURL(url).catch(notifyError)}
						style={styles.link}
					>
						<Text variant="small" style={styles.linkTitle}>
							{t(name)}
						</Text>
					</Touchable>
				))}
			</View>
		</View>
	);
}
