import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { EmptyState, MediaTab, Tabs } from '@/components/molecules';
import { Page } from '@/components/template';
import { useStore } from '@/store';
import { PropertyStore } from '@/store/PropertyStore';
import { ToursTab } from './ToursTab';

const tabKeys = ['tours', 'media'];

export const PropertyDetail = observer(function PropertyDetail({
	navigation,
	route,
}) {
	const { t } = useTranslation('properties');
	const { propertyId } = route.params;
	const property = useStore(PropertyStore).get(propertyId);
	const [tab, setTab] = useState(route.params.tab ?? 'tours');

	if (!property) {
		return (
			<Page title={t('title')}>
				<EmptyState title={t('goneTitle')} text={t('goneText')} />
			</Page>
		);
	}
	return (
		<Page
			title={property.name}
			subtitle={property.address}
			headerActions={
				<IconButton
					icon={Pencil}
					label={t('edit')}
					onPress={() => navigation.navigate('PropertyEditor', { propertyId })}
				/>
			}
		>
			<Tabs
				tabs={tabKeys.map(key => ({ key, title: t(key) }))}
				selectedKey={tab}
				onSelect={setTab}
			/>
			{tab === 'tours' ? (
				<ToursTab propertyId={propertyId} />
			) : (
				<MediaTab propertyId={propertyId} />
			)}
		</Page>
	);
});
