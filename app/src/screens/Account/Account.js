import { useMutation } from '@tanstack/react-query';
import { isPro } from '@tours/core/plan';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon } from '@/components/atoms';
import {
	GraceNotice,
	Row,
	SyncBadge,
	SyncNotice,
} from '@/components/molecules';
import { Page } from '@/components/template';
import { dateText } from '@/services/dates';
import { confirm, notifyError } from '@/services/dialogs';
import { openSubscriptionPage } from '@/services/subscriptionPage';
import { useAccount, useStore, useWorkspace } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { SyncStore } from '@/store/SyncStore';
import { space } from '@/theme';
import { readDeviceOnly } from './readDeviceOnly';
import { SignOutSheet } from './SignOutSheet';

export const Account = observer(function Account({ navigation }) {
	const { t } = useTranslation('account');
	const account = useAccount();
	const workspace = useWorkspace();
	const { session, records } = workspace;
	const { pending } = useStore(SyncStore);
	const media = useStore(MediaStore);
	const [deviceOnly, setDeviceOnly] = useState(null);
	const { user } = session;
	const hasPro = isPro(user, records.now());

	const askToSignOut = () =>
		readDeviceOnly(workspace).then(setDeviceOnly, notifyError);

	function answerSignOut(answer) {
		setDeviceOnly(null);
		if (answer === 'share') navigation.navigate('PhotoPack');
		if (answer === 'signOut') account.signOut().catch(notifyError);
	}

	const deletion = useMutation({
		mutationFn: async () => {
			const isConfirmed = await confirm({
				title: t('deleteTitle'),
				text: t('deleteText', { count: await media.countAll() }),
				confirmTitle: t('delete'),
				danger: true,
			});
			if (isConfirmed) await account.deleteAccount();
		},
		onError: notifyError,
	});

	return (
		<Page
			scroll
			title={t('title')}
			actions={
				<>
					<Button grow title={t('signOut')} onPress={askToSignOut} />
					{!hasPro && (
						<Button
							grow
							tone="action"
							title={t('goPro')}
							onPress={() => navigation.navigate('Paywall')}
						/>
					)}
				</>
			}
		>
			<GraceNotice />
			<SyncNotice />
			<View>
				<Row title={t('email')} detail={user.email} />
				<Row
					title={t('plan')}
					detail={
						hasPro ? t('pro', { date: dateText(user.proExpiresAt) }) : t('free')
					}
				/>
				<Row
					title={t('backup')}
					detail={
						pending.length > 0
							? t('waiting', { count: pending.length })
							: t('backedUp')
					}
				>
					<SyncBadge style={{ marginTop: space.xs }} />
				</Row>
				<Row
					title={t('agent')}
					detail={user.agent?.name || t('agentEmpty')}
					trailing={<Icon as={ChevronRight} />}
					onPress={() => navigation.navigate('ContactDetails')}
				/>
				<Row
					title={t('manage')}
					detail={t('manageDetail')}
					trailing={<Icon as={ExternalLink} />}
					onPress={() => openSubscriptionPage().catch(notifyError)}
				/>
				<Row
					danger
					title={t('deleteAccount')}
					disabled={deletion.isPending}
					onPress={() => deletion.mutate()}
				/>
			</View>
			{deviceOnly && (
				<SignOutSheet deviceOnly={deviceOnly} onAnswered={answerSignOut} />
			)}
		</Page>
	);
});
