import { useTranslation } from 'react-i18next';
import { MediaTab } from '@/components/molecules';
import { Page } from '@/components/template';

/** The media of a property that was deleted on another device. */
export function PropertyMedia({ route }) {
	const { t } = useTranslation('media');
	const { propertyId, name } = route.params;
	return (
		<Page title={name} subtitle={t('leftover.subtitle')}>
			<MediaTab propertyId={propertyId} canAdd={false} />
		</Page>
	);
}
