import { zodResolver } from '@hookform/resolvers/zod';
import { deleteMark } from '@tours/core/edits/finishing';
import { recordSchemas } from '@tours/core/records';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { announce, attempt } from '@/editing/commands';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { styles } from './styles';

const resolver = zodResolver(
	recordSchemas.label.pick({ title: true, text: true }),
);

function LabelForm({ tour, finisher, label }) {
	const { t } = useTranslation('finishing');
	const { control, formState, handleSubmit, setFocus } = useForm({
		resolver,
		defaultValues: { title: label.title ?? '', text: label.text ?? '' },
	});
	useLeaveGuard(formState.isDirty);
	const close = () => finisher.set({ label: null });

	async function remove() {
		const mark = { type: 'label', id: label.id };
		if (!(await attempt(tour, deleteMark, mark))) return;
		close();
		announce(tour, t('builder:deleted', { name: label.title }));
	}

	return (
		<>
			<FormField
				autoFocus={!label.id}
				control={control}
				name="title"
				label={t('label.title')}
				placeholder={t('label.example')}
				returnKeyType="next"
				onSubmitEditing={() => setFocus('text')}
			/>
			<FormField
				multiline
				control={control}
				name="text"
				label={t('label.text')}
			/>
			<View style={styles.buttons}>
				{Boolean(label.id) && (
					<IconButton
						tone="plain"
						icon={Trash}
						label={t('label.delete')}
						onPress={remove}
					/>
				)}
				<Button grow title={t('common:cancel')} onPress={close} />
				<Button
					grow
					tone="action"
					title={t('common:save')}
					busy={formState.isSubmitting}
					onPress={handleSubmit(words => finisher.saveLabel(words))}
				/>
			</View>
		</>
	);
}

export const LabelPanel = observer(function LabelPanel({ tour, finisher }) {
	const { t } = useTranslation('finishing');
	const { label } = finisher;
	if (label) return <LabelForm {...{ tour, finisher, label }} />;
	return (
		<>
			<Text variant="small">{t('label.hint')}</Text>
			<Button
				tone="action"
				title={t('label.add')}
				onPress={() => finisher.markAt()}
			/>
		</>
	);
});
