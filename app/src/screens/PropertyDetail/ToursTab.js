import { useMutation } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Badge, Button } from '@/components/atoms';
import {
	ActionBar,
	CoverCard,
	EmptyState,
	SyncBadge,
	SyncNotice,
} from '@/components/molecules';
import { usePaywall } from '@/hooks/usePaywall';
import { useStore } from '@/store';
import { TourListStore } from '@/store/TourListStore';
import { TourSummaryStore } from '@/store/TourSummaryStore';
import { styles } from './styles';

const publishTones = {
	published: 'ink',
	suspended: 'attention',
	failed: 'danger',
};

const TourCard = observer(function TourCard({ tour, onPress }) {
	const { t } = useTranslation('properties');
	const { sceneCount, startScene } = useStore(TourSummaryStore, tour.id);
	const state = tour.publishState ?? 'unpublished';
	return (
		<CoverCard
			title={tour.title}
			detail={sceneCount !== null && t('sceneCount', { count: sceneCount })}
			scene={startScene}
			icon={Rotate3d}
			onPress={onPress}
		>
			<Badge tone={publishTones[state]} title={t(`publishState.${state}`)} />
			<SyncBadge id={tour.id} />
		</CoverCard>
	);
});

export const ToursTab = observer(function ToursTab({ propertyId }) {
	const { t } = useTranslation('properties');
	const navigation = useNavigation();
	const tourList = useStore(TourListStore);
	const attempt = usePaywall();
	const tours = tourList.ofProperty(propertyId);

	const open = tourId => navigation.navigate('TourEditor', { tourId });
	const creation = useMutation({
		mutationFn: () =>
			attempt(async () => open(await tourList.create(propertyId))),
	});

	return (
		<>
			<SyncNotice id={propertyId} />
			{tours.length === 0 ? (
				<EmptyState
					icon={Rotate3d}
					title={t('noToursTitle')}
					text={t('noToursText')}
				/>
			) : (
				<ScrollView contentContainerStyle={styles.tours}>
					{tours.map(tour => (
						<TourCard key={tour.id} tour={tour} onPress={() => open(tour.id)} />
					))}
				</ScrollView>
			)}
			<ActionBar>
				<Button
					grow
					tone="action"
					icon={Plus}
					title={t('newTour')}
					disabled={creation.isPending}
					onPress={() => creation.mutate()}
				/>
			</ActionBar>
		</>
	);
});
