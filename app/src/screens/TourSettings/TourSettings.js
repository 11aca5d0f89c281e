import { renameTour, setShowAddress } from '@tours/core/edits/tour';
import { limits } from '@tours/core/limits';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch, Text } from '@/components/atoms';
import { Row } from '@/components/molecules';
import { Page } from '@/components/template';
import { askAndApply, attempt } from '@/editing/commands';
import { tourScreen } from '@/editing/tourScreen';
import { usePaywall } from '@/hooks/usePaywall';
import { confirm, notify, notifyError } from '@/services/dialogs';

export const TourSettings = tourScreen(function TourSettings({
	tour,
	navigation,
}) {
	const { t } = useTranslation('builder');
	const { title, showAddress, propertyId, publishState } = tour.contents.tour;
	const address = tour.property?.address;
	const isOnline = (publishState ?? 'unpublished') !== 'unpublished';

	const withPlan = usePaywall();

	const rename = () =>
		askAndApply(
			tour,
			{
				title: t('settings.rename'),
				text: t('settings.titleIsPublic'),
				label: t('settings.titleField'),
				value: title,
			},
			renameTour,
			text => ({ title: text }),
		);

	async function duplicate() {
		const room = limits.nameLength - t('settings.copyOf', { title: '' }).length;
		const stem = [...title].slice(0, room).join('');
		const tourId = await tour.duplicate(t('settings.copyOf', { title: stem }));
		navigation.popTo('PropertyDetail', { propertyId }, { merge: true });
		navigation.navigate('TourEditor', { tourId });
		notify(t('settings.duplicated'));
	}

	async function remove() {
		const isSure = await confirm({
			title: t('settings.deleteTitle', { title }),
			text: t(isOnline ? 'settings.deleteOnlineText' : 'settings.deleteText'),
			confirmTitle: t('common:delete'),
			danger: true,
		});
		if (!isSure) return;
		await tour.remove();
		navigation.popTo('PropertyDetail', { propertyId }, { merge: true });
		notify(t('deleted', { name: title }), {
			action: {
				title: t('undo'),
				onPress: () => withPlan(() => tour.restore()),
			},
		});
	}

	return (
		<Page scroll title={t('settings.title')}>
			<View>
				<Text variant="tag">{t('settings.titleField')}</Text>
				<Text variant="title">{title}</Text>
				<Text variant="small" color="secondary">
					{t('settings.titleIsPublic')}
				</Text>
			</View>
			<Switch
				label={t('settings.showAddress')}
				hint={address || t('settings.noAddress')}
				value={showAddress}
				onValueChange={value =>
					attempt(tour, setShowAddress, { showAddress: value })
				}
			/>
			<View>
				<Row title={t('settings.rename')} icon={Pencil} onPress={rename} />
				<Row
					title={t('settings.duplicate')}
					detail={t('settings.duplicateDetail')}
					icon={Copy}
					onPress={() => withPlan(duplicate)}
				/>
				<Row
					danger
					title={t('settings.delete')}
					icon={Trash}
					onPress={() => remove().catch(notifyError)}
				/>
			</View>
		</Page>
	);
});
