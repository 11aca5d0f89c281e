import { zodResolver } from '@hookform/resolvers/zod';
import { propertyFields } from '@tours/core/records';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { Page } from '@/components/template';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { confirm, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { PropertyStore } from '@/store/PropertyStore';

export function PropertyEditor({ navigation, route }) {
	const { t } = useTranslation('properties');
	const properties = useStore(PropertyStore);
	const media = useStore(MediaStore);
	const propertyId = route.params?.propertyId;
	const property = properties.get(propertyId);
	const { control, formState, handleSubmit, setFocus } = useForm({
		resolver: zodResolver(propertyFields),
		defaultValues: {
			name: property?.name ?? '',
			address: property?.address ?? '',
			notes: property?.notes ?? '',
		},
	});
	const releaseGuard = useLeaveGuard(formState.isDirty);

	async function save(fields) {
		// If another device has deleted it meanwhile, this later edit wins.
		const savedId = await properties.save(propertyId, {
			...fields,
			deletedAt: null,
		});
		releaseGuard();
		if (propertyId) navigation.goBack();
		else navigation.replace('PropertyDetail', { propertyId: savedId });
	}

	async function remove() {
		const isConfirmed = await confirm({
			title: t('deleteTitle'),
			text: t('deleteText', {
				name: property.name,
				count: await media.countOf(propertyId),
			}),
			confirmTitle: t('delete'),
			danger: true,
		});
		if (!isConfirmed) return;
		await properties.remove(propertyId);
		await media.removeProperty(propertyId);
		releaseGuard();
		navigation.popToTop();
	}

	const submit = () => handleSubmit(save)().catch(notifyError);

	return (
		<Page
			scroll
			title={t(propertyId ? 'edit' : 'newTitle')}
			headerActions={
				property && (
					<IconButton
						icon={Trash}
						label={t('deleteProperty')}
						onPress={() => remove().catch(notifyError)}
					/>
				)
			}
			actions={
				<Button
					grow
					tone="action"
					title={t('save')}
					busy={formState.isSubmitting}
					onPress={submit}
				/>
			}
		>
			<FormField
				control={control}
				name="name"
				label={t('name')}
				placeholder={t('namePlaceholder')}
				autoFocus={!propertyId}
				returnKeyType="next"
				onSubmitEditing={() => setFocus('address')}
			/>
			<FormField
				control={control}
				name="address"
				label={t('address')}
				hint={t('addressHint')}
				autoCapitalize="words"
				returnKeyType="done"
				onSubmitEditing={submit}
			/>
			<FormField
				multiline
				control={control}
				name="notes"
				label={t('notes')}
				hint={t('notesHint')}
			/>
		</Page>
	);
}
