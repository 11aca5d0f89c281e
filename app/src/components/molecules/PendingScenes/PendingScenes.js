import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/store';
import { ImportStore } from '@/store/ImportStore';
import { Notice } from '../Notice/Notice';

/** Offers again the photos whose review was left, or cut short by a crash. */
export const PendingScenes = observer(function PendingScenes({ tourId }) {
	const { t } = useTranslation('importing');
	const navigation = useNavigation();
	const { pending, batch } = useStore(ImportStore, tourId);
	if (pending.length === 0) return null;
	const screen = batch.length > 1 ? 'BatchReview' : 'SceneReview';
	return (
		<Notice
			tone="attention"
			text={t('waiting', { count: pending.length })}
			action={{
				title: t('review'),
				onPress: () => navigation.navigate(screen, { tourId }),
			}}
		/>
	);
});
