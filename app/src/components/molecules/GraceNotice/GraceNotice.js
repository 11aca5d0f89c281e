import { useNavigation } from '@react-navigation/native';
import { isPro, linksAreLive } from '@tours/core/plan';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { dateText } from '@/services/dates';
import { useStore, useWorkspace } from '@/store';
import { TourListStore } from '@/store/TourListStore';
import { Notice } from '../Notice/Notice';

/** Warns a lapsed subscriber whose tours are, or were, online. */
export const GraceNotice = observer(function GraceNotice() {
	const { t } = useTranslation('publish');
	const navigation = useNavigation();
	const { session, records } = useWorkspace();
	const tours = useStore(TourListStore);
	const { user } = session;
	if (!user.proExpiresAt || isPro(user, records.now())) return null;
	if (!tours.all.some(tour => tour.publishedAt)) return null;

	const text = linksAreLive(user, records.now())
		? t('grace', { date: dateText(user.graceEndsAt) })
		: t('graceOver');
	const onPress = () => navigation.navigate('Paywall');
	return (
		<Notice
			tone="attention"
			text={text}
			action={{ title: t('renew'), onPress }}
		/>
	);
});
