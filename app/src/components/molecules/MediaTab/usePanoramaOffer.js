import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { usePaywall } from '@/hooks/usePaywall';
import { choose } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaImportStore } from '@/store/MediaImportStore';
import { TourListStore } from '@/store/TourListStore';

/** Asks where the 360° photos that an import held back should go. */
export function usePanoramaOffer(propertyId) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const attempt = usePaywall();
	const imports = useStore(MediaImportStore, propertyId);
	const tours = useStore(TourListStore);

	async function toTour(tourId) {
		const count = await imports.sendPanoramasTo(tourId);
		if (count === 0) return;
		navigation.navigate('TourEditor', { tourId });
		navigation.navigate(count === 1 ? 'SceneReview' : 'BatchReview', {
			tourId,
		});
	}

	return async () => {
		const existing = tours.ofProperty(propertyId).map(({ id, title }) => ({
			title: t('panorama.toTour', { title }),
			icon: Rotate3d,
			value: () => toTour(id),
		}));
		const created = {
			title: t('panorama.toNewTour'),
			icon: Rotate3d,
			value: () => attempt(async () => toTour(await tours.create(propertyId))),
		};
		const action = await choose({
			title: t('panorama.title', { count: imports.panoramas.length }),
			options: [
				...(existing.length > 0 ? existing : [created]),
				{
					title: t('panorama.keep'),
					icon: Images,
					value: () => imports.keepPanoramas(),
				},
				{
					title: t('panorama.skip'),
					icon: X,
					value: () => imports.clear('panoramas'),
				},
			],
		});
		await action?.();
	};
}
