import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { launch } from '@/launch';
import { messageOf } from '@/services/dialogs';
import { AccountContext } from '@/store';

/** Holds the screens back until storage and the saved account are open. */
export function LaunchGate({ children }) {
	const { t } = useTranslation();
	const { mutate, data: account, error } = useMutation({ mutationFn: launch });
	useEffect(() => mutate(), [mutate]);
	useEffect(() => () => void account?.workspace?.close(), [account]);

	if (error) {
		return (
			<EmptyState title={t('launchFailed')} text={messageOf(error)}>
				<Button tone="action" title={t('retry')} onPress={() => mutate()} />
			</EmptyState>
		);
	}
	if (!account) return <Spinner />;
	return <AccountContext value={account}>{children}</AccountContext>;
}
