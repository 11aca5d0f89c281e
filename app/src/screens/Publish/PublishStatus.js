import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/atoms';
import { Notice, SceneThumbnail } from '@/components/molecules';
import { useStore } from '@/store';
import { SyncStore } from '@/store/SyncStore';
import { styles } from './styles';

const Progress = observer(function Progress({ tourId, publishing }) {
	const { t } = useTranslation('publish');
	const { pending } = useStore(SyncStore);
	if (!publishing.isQueued) {
		const { progress } = publishing.status;
		return <ProgressBar label={t('preparing')} progress={progress} />;
	}
	const count = pending.filter(
		({ kind, lineage }) => kind === 'image' && lineage.includes(tourId),
	).length;
	return (
		<ProgressBar
			label={count ? t('sync:uploading', { count }) : t('sending')}
		/>
	);
});

export function PublishStatus({ tour, publishing }) {
	const { t } = useTranslation('publish');
	const { state, problem } = publishing;
	const scene = tour.sceneById.get(tour.contents.startSceneId);
	const about = t(`about.${state}`, { defaultValue: '' });
	return (
		<View style={styles.card}>
			{scene && <SceneThumbnail scene={scene} style={styles.cover} />}
			<View style={styles.words}>
				<Text variant="heading" role="status" aria-live="polite">
					{t(`state.${state}`)}
				</Text>
				{Boolean(about) && <Text color="secondary">{about}</Text>}
				{state === 'publishing' && (
					<Progress tourId={tour.id} publishing={publishing} />
				)}
			</View>
			{state === 'failed' && Boolean(problem) && (
				<Notice tone="danger" text={problem} />
			)}
		</View>
	);
}
