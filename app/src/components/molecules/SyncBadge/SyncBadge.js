import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/atoms';
import { useStore } from '@/store';
import { SyncStore } from '@/store/SyncStore';

const looks = {
	synced: { icon: Check },
	syncing: { icon: RefreshCw },
	local: { icon: CloudOff, tone: 'attention' },
	error: { icon: TriangleAlert, tone: 'danger' },
};

/** The backup of a property or tour; with no `id`, of the whole account. */
export const SyncBadge = observer(function SyncBadge({ id, style }) {
	const { t } = useTranslation('sync');
	const state = useStore(SyncStore).stateOf(id);
	return <Badge title={t(state)} style={style} {...looks[state]} />;
});
