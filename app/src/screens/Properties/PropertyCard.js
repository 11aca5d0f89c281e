import House from 'lucide-react-native/icons/house';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/atoms';
import { CoverCard, SyncBadge } from '@/components/molecules';
import { useWorkspace } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { TourListStore } from '@/store/TourListStore';
import { TourSummaryStore } from '@/store/TourSummaryStore';

export const PropertyCard = observer(function PropertyCard({
	property,
	onPress,
}) {
	const { t } = useTranslation('properties');
	const workspace = useWorkspace();
	const tours = workspace.store(TourListStore).ofProperty(property.id);
	const startScene = tours
		.map(tour => workspace.store(TourSummaryStore, tour.id).startScene)
		.find(Boolean);

	return (
		<CoverCard
			title={property.name}
			detail={property.address}
			uri={workspace.store(MediaStore).coverUriOf(property.id)}
			scene={startScene}
			icon={House}
			onPress={onPress}
		>
			<Badge tone="ink" title={t('tourCount', { count: tours.length })} />
			<SyncBadge id={property.id} />
		</CoverCard>
	);
});
