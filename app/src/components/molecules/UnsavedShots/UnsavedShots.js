import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { messageOf, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { ShotStore } from '@/store/ShotStore';
import { Notice } from '../Notice/Notice';

// The camera wrote no picture, so another try cannot help.
const HOPELESS = ['image_unreadable', 'image_truncated'];

export const UnsavedShots = observer(function UnsavedShots() {
	const { t } = useTranslation('media');
	const shots = useStore(ShotStore);
	if (shots.unsaved.length === 0) return null;

	const [{ error }] = shots.unsaved;
	const discard = () => shots.discardFirst().catch(notifyError);
	return (
		<Notice
			tone="danger"
			text={t('capture.unsaved', {
				count: shots.unsaved.length,
				reason: messageOf(error),
			})}
			action={
				HOPELESS.includes(error.code)
					? { title: t('capture.discard'), onPress: discard }
					: { title: t('retry'), onPress: () => shots.retry() }
			}
		/>
	);
});
