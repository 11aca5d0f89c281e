import { zodResolver } from '@hookform/resolvers/zod';
import { agentSchema } from '@tours/core/user';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { Page } from '@/components/template';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { saveAgent } from '@/services/api/account/saveAgent';
import { notifyError } from '@/services/dialogs';
import { useWorkspace } from '@/store';

const keyboards = {
	name: { autoComplete: 'name', autoCapitalize: 'words' },
	company: { autoCapitalize: 'words' },
	phone: { autoComplete: 'tel', inputMode: 'tel' },
	email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none' },
};

const blank = { name: '', company: '', phone: '', email: '' };

export function ContactDetails({ navigation }) {
	const { t } = useTranslation('account');
	const { session } = useWorkspace();
	const { control, formState, handleSubmit } = useForm({
		resolver: zodResolver(agentSchema),
		defaultValues: session.user.agent ?? blank,
	});
	const releaseGuard = useLeaveGuard(formState.isDirty);

	async function save(agent) {
		session.setUser(await saveAgent(session, agent));
		releaseGuard();
		navigation.goBack();
	}

	return (
		<Page
			scroll
			title={t('agent')}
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
			<Text color="secondary">{t('agentAbout')}</Text>
			{Object.entries(keyboards).map(([name, keyboard]) => (
				<FormField
					key={name}
					control={control}
					name={name}
					label={t(`agentFields.${name}`)}
					{...keyboard}
				/>
			))}
		</Page>
	);
}
