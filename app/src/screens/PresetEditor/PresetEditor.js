import { zodResolver } from '@hookform/resolvers/zod';
import { presetSchema } from '@tours/core/media/presets';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, IconButton, Switch, Text } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { Page } from '@/components/template';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { confirm, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { PresetStore } from '@/store/PresetStore';
import { styles } from './styles';

const numberRows = [
	['longSide', 'shortSide'],
	['maxMegabytes', 'maxPhotos'],
	['minLongSide', 'minShortSide'],
];

const mapNumbers = (values, convert) => ({
	...values,
	...Object.fromEntries(
		numberRows.flat().map(name => [name, convert(values[name])]),
	),
});

// Many keypads have a decimal comma.
const toNumber = text => (text.trim() ? Number(text.replace(',', '.')) : null);

const resolver = zodResolver(
	z.preprocess(typed => mapNumbers(typed, toNumber), presetSchema),
);

export function PresetEditor({ navigation, route }) {
	const { t } = useTranslation('media');
	const presets = useStore(PresetStore);
	const [preset] = useState(() => presets.get(route.params?.presetId));
	const { control, formState, handleSubmit } = useForm({
		resolver,
		defaultValues: mapNumbers(
			{ name: '', frontFirst: false, ...preset },
			number => String(number ?? ''),
		),
	});
	const { field: frontFirst } = useController({ control, name: 'frontFirst' });
	const releaseGuard = useLeaveGuard(formState.isDirty);

	const leave = () => {
		releaseGuard();
		navigation.goBack();
	};
	const save = fields => presets.save(preset?.id, fields).then(leave);

	async function remove() {
		const isConfirmed = await confirm({
			title: t('preset.deleteTitle', preset),
			confirmTitle: t('delete'),
			danger: true,
		});
		if (isConfirmed) await presets.remove(preset.id).then(leave);
	}

	return (
		<Page
			scroll
			title={t(preset ? 'preset.editTitle' : 'preset.new')}
			headerActions={
				preset && (
					<IconButton
						icon={Trash}
						label={t('preset.delete')}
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
					onPress={() => handleSubmit(save)().catch(notifyError)}
				/>
			}
		>
			<Text color="secondary">{t('preset.note')}</Text>
			<FormField control={control} name="name" label={t('preset.name')} />
			{numberRows.map((names, row) => (
				<View key={row} style={styles.pair}>
					{names.map(name => (
						<FormField
							key={name}
							control={control}
							name={name}
							label={t(`preset.${name}`)}
							placeholder={row > 0 ? t('preset.optional') : undefined}
							inputMode={name === 'maxMegabytes' ? 'decimal' : 'numeric'}
							style={styles.half}
						/>
					))}
				</View>
			))}
			<Switch
				label={t('preset.frontFirst')}
				value={frontFirst.value}
				onValueChange={frontFirst.onChange}
			/>
		</Page>
	);
}
