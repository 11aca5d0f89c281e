import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaWords } from '@/hooks/useMediaWords';
import { messageOf, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaImportStore } from '@/store/MediaImportStore';
import { Notice } from '../Notice/Notice';
import { styles } from './styles';
import { usePanoramaOffer } from './usePanoramaOffer';

/** What an import left out, and the rooms that still need a photo. */
export const GridNotices = observer(function GridNotices({ grid }) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const words = useMediaWords();
	const { propertyId, missingRooms } = grid;
	const imports = useStore(MediaImportStore, propertyId);
	const offerPanoramas = usePanoramaOffer(propertyId);
	const { failures, duplicates, panoramas } = imports;
	const dismiss = list => ({
		title: t('ok'),
		onPress: () => imports.clear(list),
	});
	const shoot = () =>
		navigation.navigate('MediaCapture', { propertyId, room: missingRooms[0] });

	const notices = [
		failures.length > 0 && {
			tone: 'danger',
			text: [
				t('failures', { count: failures.length }),
				...failures.map(({ name, error }) => `${name}: ${messageOf(error)}`),
			].join('\n'),
			action: dismiss('failures'),
		},
		panoramas.length > 0 && {
			tone: 'attention',
			text: t('panorama.found', {
				count: panoramas.length,
				names: panoramas[0].name,
			}),
			action: {
				title: t('panorama.decide'),
				onPress: () => offerPanoramas().catch(notifyError),
			},
		},
		duplicates.length > 0 && {
			text: t('duplicates', {
				count: duplicates.length,
				names: words.some(duplicates),
			}),
			action: dismiss('duplicates'),
		},
		missingRooms.length > 0 && {
			text: t('missingRooms', { rooms: words.some(missingRooms) }),
			action: { title: t('shoot'), onPress: shoot },
		},
	].filter(Boolean);

	if (notices.length === 0) return null;
	return (
		<View style={styles.notices}>
			{notices.map((notice, index) => (
				<Notice key={index} {...notice} />
			))}
		</View>
	);
});
