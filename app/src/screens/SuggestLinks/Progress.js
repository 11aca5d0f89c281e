import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, ProgressBar, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { messageOf } from '@/services/dialogs';
import { styles } from './styles';

/** The search while it runs, or why it does not. */
export const Progress = observer(function Progress({ links }) {
	const { t } = useTranslation('links');
	const { error, isStopped, awaitsPhotos, progress, scenes } = links;
	return (
		<ScrollView contentContainerStyle={styles.progress}>
			{error && <Notice tone="danger" text={messageOf(error)} />}
			{!error && isStopped && <Notice tone="attention" text={t('stopped')} />}
			{!isStopped && (
				<>
					{awaitsPhotos ? (
						<ProgressBar key="downloading" label={t('downloading')} />
					) : (
						<ProgressBar label={t('working')} progress={progress ?? 0} />
					)}
					<Text color="secondary">{t('workingNote')}</Text>
					{awaitsPhotos && scenes.length > 1 && (
						<Button
							title={t('skipDownloads', { count: scenes.length })}
							onPress={() => links.skipDownloads()}
						/>
					)}
				</>
			)}
			<Notice text={t('tip')} />
		</ScrollView>
	);
});
