import { useKeepAwake } from 'expo-keep-awake';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Orbit from 'lucide-react-native/icons/orbit';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ProgressBar, Spinner } from '@/components/atoms';
import { CameraGate, EmptyState } from '@/components/molecules';
import { Page } from '@/components/template';
import { confirm, messageOf, notify, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { PhoneCaptureStore } from '@/store/PhoneCaptureStore';
import { GuidedShooting } from './GuidedShooting';

const NOTICEABLE_GAP = 0.005;

export const PhoneCapture = observer(function PhoneCapture({
	navigation,
	route,
}) {
	const { t } = useTranslation('phoneCapture');
	const { tourId, floorId } = route.params;
	const store = useStore(PhoneCaptureStore, tourId);
	const { shots, targets, isComplete, progress } = store;
	const [error, setError] = useState(null);
	const [hasFinished, setHasFinished] = useState(false);
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	useEffect(() => {
		store.load().catch(failure => {
			notifyError(failure);
			navigation.goBack();
		});
		return () => store.cancel();
	}, [store, navigation]);

	async function stitch() {
		setError(null);
		try {
			const report = await store.stitch(floorId);
			if (!report || !navigation.isFocused()) return;
			setHasFinished(true);
			if (report.missing > NOTICEABLE_GAP) notify(t('filledIn'));
			navigation.replace('SceneReview', { tourId });
		} catch (failure) {
			setError(failure);
		}
	}

	async function discard() {
		const isSure = await confirm({
			title: t('discard.title'),
			text: t('discard.text', { count: shots.length }),
			confirmTitle: t('common:discard'),
			danger: true,
		});
		if (!isSure) return;
		setError(null);
		await store.discard().catch(notifyError);
	}

	const isStitching = progress !== null || hasFinished;
	const page = {
		title: t('title'),
		subtitle:
			store.capture && t('count', { done: shots.length, all: targets.length }),
		headerActions: shots.length > 0 && !isStitching && (
			<IconButton icon={Trash} label={t('discard.action')} onPress={discard} />
		),
	};

	if (isStitching) {
		const cancel = (
			<Button
				grow
				title={t('common:cancel')}
				disabled={hasFinished || progress === 1}
				onPress={() => store.cancel()}
			/>
		);
		return (
			<Page {...page} actions={cancel}>
				<EmptyState icon={Orbit} title={t('stitching')} text={t('keepOpen')}>
					<ProgressBar label={t('joining')} progress={progress ?? 1} />
				</EmptyState>
			</Page>
		);
	}

	if (isComplete || error) {
		const title = t(error ? 'common:retry' : 'stitch');
		return (
			<Page
				{...page}
				actions={<Button grow tone="action" title={title} onPress={stitch} />}
			>
				<EmptyState
					icon={error ? CircleAlert : Orbit}
					title={t(error ? 'failed' : 'ready')}
					text={
						error ? t('failedText', { reason: messageOf(error) }) : t('kept')
					}
				/>
			</Page>
		);
	}

	return (
		<Page {...page}>
			{store.isLoaded ? (
				<CameraGate deniedText={t('denied')}>
					{lenses => (
						<GuidedShooting store={store} lenses={lenses} onFinish={stitch} />
					)}
				</CameraGate>
			) : (
				<Spinner />
			)}
		</Page>
	);
});
