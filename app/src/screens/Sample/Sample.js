import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { EmptyState, Panorama } from '@/components/molecules';
import { Page } from '@/components/template';
import { messageOf } from '@/services/dialogs';
import { openSampleTour } from '@/services/sampleTour';
import { useWorkspace } from '@/store';

export function Sample({ navigation }) {
	const { t } = useTranslation('sample');
	const isGuest = !useWorkspace();
	const { data, error, refetch } = useQuery({
		queryKey: ['sampleTour'],
		queryFn: openSampleTour,
		networkMode: 'always',
		// Its files are temporary, so each visit checks them.
		gcTime: 0,
		staleTime: Infinity,
	});

	const invitation = (
		<>
			<Button
				grow
				title={t('seePro')}
				onPress={() => navigation.navigate('Paywall')}
			/>
			<Button
				grow
				tone="action"
				title={t('welcome:signIn')}
				onPress={() => navigation.navigate('SignIn')}
			/>
		</>
	);

	return (
		<Page
			title={t('title')}
			subtitle={t('rendered')}
			actions={isGuest && invitation}
		>
			{data && (
				<Panorama
					tour={data.tour}
					pictures={data.pictures}
					sceneId={data.tour.startSceneId}
				/>
			)}
			{error && (
				<EmptyState title={t('failed')} text={messageOf(error)}>
					<Button title={t('common:retry')} onPress={() => refetch()} />
				</EmptyState>
			)}
			{!data && !error && <Spinner />}
		</Page>
	);
}
