import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { RecordIndex } from '@/store/RecordIndex';
import { Notice } from '../Notice/Notice';
import { UnsavedShots } from '../UnsavedShots/UnsavedShots';

/**
 * Media that no property shows: unsaved shots, and that of a property deleted
 * on another device, which stays because it is nowhere else.
 */
export const LeftoverMedia = observer(function LeftoverMedia() {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const { summaries } = useStore(MediaStore);
	const { isLoaded, byId } = useStore(RecordIndex, 'property');
	if (!isLoaded) return null;

	const notices = [...summaries.values()].map(({ propertyId, count }) => {
		const property = byId.get(propertyId);
		if (property && !property.deletedAt) return null;
		const name = property?.name ?? t('leftover.unnamed');
		const onPress = () =>
			navigation.navigate('PropertyMedia', { propertyId, name });
		return (
			<Notice
				key={propertyId}
				tone="attention"
				text={t('leftover.text', { name, count })}
				action={{ title: t('leftover.open'), onPress }}
			/>
		);
	});
	return (
		<>
			<UnsavedShots />
			{notices}
		</>
	);
});
