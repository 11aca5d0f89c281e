import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ProgressBar, Spinner, Text } from '@/components/atoms';
import { SceneThumbnail } from '@/components/molecules';
import { Page } from '@/components/template';
import { useStore } from '@/store';
import { ImportRun } from '@/store/ImportRun';
import { ImportStore } from '@/store/ImportStore';
import { Refusals } from './Refusals';
import { styles } from './styles';

const LATEST_SHOWN = 12;

/** Opens the picker, takes the photos in, and stays only to explain refusals. */
export const ImportScenes = observer(function ImportScenes({
	navigation,
	route: { params },
}) {
	const { t } = useTranslation('importing');
	const imports = useStore(ImportStore, params.tourId);
	const newRun = () => new ImportRun(imports, params);
	const [run, setRun] = useState(newRun);
	const { stage, files, added, refusals, doneCount, isCancelled } = run;
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	const review = useCallback(() => {
		const screen = run.added.length > 1 ? 'BatchReview' : 'SceneReview';
		navigation.replace(screen, { tourId: params.tourId });
	}, [navigation, params.tourId, run]);

	useEffect(() => {
		run.start();
		return () => run.cancel();
	}, [run]);

	const isFinished = stage === 'finished';
	const hasNothingToSay = isFinished && refusals.length === 0 && !isCancelled;
	useEffect(() => {
		if (!hasNothingToSay || !navigation.isFocused()) return;
		if (run.added.length > 0) review();
		else navigation.goBack();
	}, [hasNothingToSay, navigation, review, run]);

	if (stage === 'picking' || (hasNothingToSay && added.length === 0)) {
		return (
			<Page title={t('title')}>
				<Spinner label={t('picking')} />
			</Page>
		);
	}

	const actions = !isFinished ? (
		<Button
			grow
			title={t('stop')}
			busy={isCancelled}
			onPress={() => run.cancel()}
		/>
	) : added.length > 0 ? (
		<Button grow tone="action" title={t('review')} onPress={review} />
	) : (
		<Button
			grow
			tone="action"
			title={t('chooseAgain')}
			onPress={() => setRun(newRun())}
		/>
	);

	return (
		<Page scroll title={t('title')} actions={actions}>
			{isFinished ? (
				<Text variant="heading" role="heading">
					{added.length > 0
						? t('imported', { count: added.length })
						: t('importedNone')}
				</Text>
			) : (
				<ProgressBar
					label={t('progress', {
						number: Math.min(doneCount + 1, files.length),
						total: files.length,
					})}
					progress={doneCount / files.length}
				/>
			)}
			{isFinished && doneCount < files.length && (
				<Text color="secondary">
					{t('cancelled', { count: files.length - doneCount })}
				</Text>
			)}
			{refusals.length > 0 && <Refusals refusals={refusals.slice()} />}
			<View style={styles.grid}>
				{added.slice(-LATEST_SHOWN).map(scene => (
					<SceneThumbnail key={scene.id} scene={scene} style={styles.photo} />
				))}
			</View>
		</Page>
	);
});
