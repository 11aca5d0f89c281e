import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/components/atoms';
import { messageOf } from '@/services/dialogs';
import { useStore } from '@/store';
import { SyncStore } from '@/store/SyncStore';
import { space } from '@/theme';
import { Notice } from '../Notice/Notice';

/** A failed backup with its Retry, or the progress of a restore. */
export const SyncNotice = observer(function SyncNotice({ id }) {
	const { t } = useTranslation('sync');
	const sync = useStore(SyncStore);
	const { restoring } = sync;
	const failure = id ? sync.failureOf(id) : sync.failure;

	if (failure) {
		const kind = id || sync.sendFailure ? 'failed' : 'fetchFailed';
		return (
			<Notice
				tone="danger"
				text={t(kind, { reason: messageOf(failure) })}
				action={{ title: t('retry'), onPress: () => sync.retry() }}
			/>
		);
	}
	return (
		restoring && (
			<ProgressBar
				label={t('restoring', restoring)}
				progress={restoring.done / restoring.total}
				style={{ paddingHorizontal: space.l, paddingVertical: space.s }}
			/>
		)
	);
});
