import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@/store';
import { SyncStore } from '@/store/SyncStore';
import { Notice } from '../Notice/Notice';

export const OfflineBanner = observer(function OfflineBanner() {
	const { t } = useTranslation('sync');
	if (!useWorkspace()?.store(SyncStore).isOffline) return null;
	return <Notice tone="attention" text={t('offline')} />;
});
