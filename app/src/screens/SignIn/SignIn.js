import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { EmptyState, Notice } from '@/components/molecules';
import { Page } from '@/components/template';
import { messageOf } from '@/services/dialogs';
import { useAccount } from '@/store';

/** `next` names the route to open once signed in. */
export const SignIn = observer(function SignIn({ route }) {
	const { t } = useTranslation('welcome');
	const account = useAccount();
	const { next, afterError = false } = route.params ?? {};
	const { mutate: openSheet, status } = useMutation({
		mutationFn: () => account.signIn(next),
	});
	// The first frame is drawn before the sheet that opens by itself is pending.
	const isWaiting = status === 'pending' || (status === 'idle' && !afterError);

	useEffect(() => {
		if (!afterError) openSheet();
	}, [afterError, openSheet]);

	return (
		<Page
			title={t('signIn')}
			actions={
				<Button
					grow
					tone="action"
					title={t('signIn')}
					disabled={isWaiting}
					onPress={() => openSheet()}
				/>
			}
		>
			{account.error && (
				<Notice tone="danger" text={messageOf(account.error)} />
			)}
			{isWaiting ? (
				<Spinner label={t('waiting')} />
			) : (
				<EmptyState
					icon={KeyRound}
					title={t('signInTitle')}
					text={t('signInText')}
				/>
			)}
		</Page>
	);
});
