import { useNavigation } from '@react-navigation/native';
import Code from 'lucide-react-native/icons/code';
import QrIcon from 'lucide-react-native/icons/qr-code';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, QrCode, Text } from '@/components/atoms';
import { Notice, Row, Sheet } from '@/components/molecules';
import { useWorkspace } from '@/store';
import { copy, embedCode } from './links';
import { styles } from './styles';

/** The choice of link (`kind` is its field in the status), and ways to pass it on. */
export const HandOver = observer(function HandOver({ status, kind, onKind }) {
	const { t } = useTranslation('publish');
	const navigation = useNavigation();
	const { agent } = useWorkspace().session.user;
	const [isQrShown, setQrShown] = useState(false);
	const url = status[kind];
	const lacksAgent =
		kind === 'brandedUrl' && !Object.values(agent ?? {}).some(Boolean);

	return (
		<View style={styles.group}>
			<View role="radiogroup" style={styles.kinds}>
				{['url', 'brandedUrl']
					.filter(field => status[field])
					.map(field => (
						<Chip
							key={field}
							title={t(`link.${field}`)}
							selected={field === kind}
							onPress={() => onKind(field)}
							style={styles.kind}
						/>
					))}
			</View>
			<Text selectable variant="small" style={styles.url}>
				{url}
			</Text>
			{lacksAgent ? (
				<Notice
					tone="attention"
					text={t('link.noAgent')}
					action={{
						title: t('link.addAgent'),
						onPress: () => navigation.navigate('ContactDetails'),
					}}
				/>
			) : (
				<Text variant="small" color="secondary">
					{t(`link.${kind}About`)}
				</Text>
			)}
			<View>
				<Row icon={QrIcon} title={t('qr')} onPress={() => setQrShown(true)} />
				<Row
					icon={Code}
					title={t('embed')}
					detail={t('embedDetail')}
					onPress={() => copy(embedCode(url), t('embedCopied'))}
				/>
			</View>
			<Sheet
				visible={isQrShown}
				title={t(`link.${kind}`)}
				onClose={() => setQrShown(false)}
			>
				<QrCode text={url} label={t('qrOf')} />
			</Sheet>
		</View>
	);
});
