import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, Field, IconButton, List, Spinner } from '@/components/atoms';
import {
	EmptyState,
	GraceNotice,
	LeftoverMedia,
	SyncNotice,
} from '@/components/molecules';
import { Page } from '@/components/template';
import { messageOf } from '@/services/dialogs';
import { useStore } from '@/store';
import { PropertyStore } from '@/store/PropertyStore';
import { SyncStore } from '@/store/SyncStore';
import { PropertyCard } from './PropertyCard';
import { styles } from './styles';

const CARD_WIDTH = 360;

const Nothing = observer(function Nothing({ query }) {
	const { t } = useTranslation('properties');
	const properties = useStore(PropertyStore);
	const sync = useStore(SyncStore);

	if (properties.error) {
		const text = messageOf(properties.error);
		return <EmptyState title={t('launchFailed')} text={text} />;
	}
	if (!properties.isLoaded) return <Spinner />;
	if (properties.all.length > 0) {
		const text = t('noMatchText', { query });
		return <EmptyState icon={Search} title={t('noMatchTitle')} text={text} />;
	}
	if (!sync.hasPulled && !sync.isOffline && !sync.failure) {
		return <Spinner label={t('restoring')} />;
	}
	return (
		<EmptyState icon={House} title={t('emptyTitle')} text={t('emptyText')} />
	);
});

export const Properties = observer(function Properties({ navigation }) {
	const { t } = useTranslation('properties');
	const properties = useStore(PropertyStore);
	const [query, setQuery] = useState('');
	const { width } = useWindowDimensions();
	const columns = Math.max(1, Math.floor(width / CARD_WIDTH));
	const shown = properties.search(query);

	const renderCard = ({ item }) => (
		<View style={styles.cell}>
			<PropertyCard
				property={item}
				onPress={() =>
					navigation.navigate('PropertyDetail', { propertyId: item.id })
				}
			/>
		</View>
	);

	return (
		<Page
			title={t('title')}
			back={false}
			headerActions={
				<IconButton
					icon={User}
					label={t('account')}
					onPress={() => navigation.navigate('Account')}
				/>
			}
			actions={
				<Button
					grow
					tone="action"
					icon={Plus}
					title={t('add')}
					onPress={() => navigation.navigate('PropertyEditor')}
				/>
			}
		>
			<ScrollView style={styles.notices}>
				<SyncNotice />
				<GraceNotice />
				<LeftoverMedia />
			</ScrollView>
			{properties.all.length > 0 && (
				<Field
					hideLabel
					label={t('search')}
					placeholder={t('search')}
					inputMode="search"
					autoCorrect={false}
					clearButtonMode="while-editing"
					value={query}
					onChangeText={setQuery}
					style={styles.search}
				/>
			)}
			{shown.length === 0 ? (
				<Nothing query={query} />
			) : (
				<List
					key={columns}
					data={shown}
					numColumns={columns}
					keyExtractor={property => property.id}
					renderItem={renderCard}
					maintainVisibleContentPosition={{ disabled: true }}
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={styles.list}
				/>
			)}
		</Page>
	);
});
