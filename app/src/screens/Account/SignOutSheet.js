import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar, Text } from '@/components/atoms';
import { Notice, Sheet } from '@/components/molecules';
import { messageOf } from '@/services/dialogs';
import { useWorkspace } from '@/store';
import { PropertyStore } from '@/store/PropertyStore';
import { SyncStore } from '@/store/SyncStore';
import { TourListStore } from '@/store/TourListStore';

function namesNotBackedUp(workspace, t) {
	const { pendingById } = workspace.store(SyncStore);
	const isPending = ({ id }) => pendingById.has(id);
	return workspace
		.store(PropertyStore)
		.all.filter(isPending)
		.flatMap(({ id, name: property }) => {
			const tours = workspace.store(TourListStore).ofProperty(id);
			const names = tours
				.filter(isPending)
				.map(({ title }) => t('tourIn', { tour: title, property }));
			return names.length > 0 ? names : property;
		});
}

const Backup = observer(function Backup() {
	const { t } = useTranslation('account');
	const workspace = useWorkspace();
	const sync = workspace.store(SyncStore);
	const names = namesNotBackedUp(workspace, t).join(', ') || t('deletions');
	const state = sync.stateOf();
	const reason = sync.isOffline
		? t('backupOffline')
		: sync.failure && messageOf(sync.failure);
	return (
		<>
			<Notice
				tone="attention"
				text={[t('notBackedUp', { names }), reason].filter(Boolean).join(' ')}
			/>
			{state === 'syncing' ? (
				<ProgressBar label={t('backingUp')} />
			) : (
				<Button
					tone="action"
					title={t('finishBackup')}
					disabled={!sync.isOnline}
					onPress={() => sync.retry()}
				/>
			)}
		</>
	);
});

/** Lists what would be lost. `onAnswered` gets 'signOut', 'share' or null. */
export const SignOutSheet = observer(function SignOutSheet({
	deviceOnly: { media, others },
	onAnswered,
}) {
	const { t } = useTranslation('account');
	const isBackedUp = useWorkspace().store(SyncStore).pending.length === 0;
	const [answer, setAnswer] = useState(undefined);
	const lines = others.map(item => `• ${t(`other.${item.kind}`, item)}`);

	return (
		<Sheet
			visible={answer === undefined}
			title={t('signOutTitle')}
			onClose={() => setAnswer(null)}
			onHidden={() => onAnswered(answer)}
			actions={
				<>
					<Button grow title={t('cancel')} onPress={() => setAnswer(null)} />
					<Button
						grow
						tone="danger"
						title={t(isBackedUp ? 'signOutNow' : 'signOutAnyway')}
						onPress={() => setAnswer('signOut')}
					/>
				</>
			}
		>
			{media > 0 && (
				<Notice
					tone="attention"
					text={t('media', { count: media })}
					action={{ title: t('share'), onPress: () => setAnswer('share') }}
				/>
			)}
			{others.length > 0 && (
				<Notice tone="attention" text={[t('others'), ...lines].join('\n')} />
			)}
			{!isBackedUp && <Backup />}
			<Text>{t('signOutText')}</Text>
		</Sheet>
	);
});
