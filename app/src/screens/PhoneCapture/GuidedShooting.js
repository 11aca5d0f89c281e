import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CameraView } from '@/components/atoms';
import { ActionBar, EmptyState, Notice } from '@/components/molecules';
import { confirm, messageOf, notifyError } from '@/services/dialogs';
import * as files from '@/services/files';
import { Sights } from './Sights';
import { styles } from './styles';
import { useGuidedCapture } from './useGuidedCapture';

// Enough for the widest panorama from the widest lens.
const PHOTO_SIZE = { width: 1944, height: 2592 };

const Shooting = observer(function Shooting({ store, lens, onFinish }) {
	const { t } = useTranslation('phoneCapture');
	const camera = useRef(null);
	const [attempt, setAttempt] = useState(0);
	const [isReady, setIsReady] = useState(false);
	const [cameraError, setCameraError] = useState(null);
	const guide = useGuidedCapture({ store, camera, lens, onFinish });
	const { shots, targets, landmark } = store;

	function reopenCamera() {
		setCameraError(null);
		setIsReady(false);
		setAttempt(attempt + 1);
	}

	async function finishEarly() {
		const isSure = await confirm({
			title: t('early.title'),
			text: t('early.text', { count: targets.length - shots.length }),
			confirmTitle: t('stitch'),
		});
		if (isSure) onFinish();
	}

	const error = cameraError ?? guide.error;
	const advice = landmark ? t('resumeAdvice') : t('startAdvice');

	return (
		<>
			{error && (
				<Notice
					tone="danger"
					text={t('stopped', { reason: messageOf(error) })}
					action={
						cameraError && { title: t('common:retry'), onPress: reopenCamera }
					}
				/>
			)}
			{!guide.isRunning && <Notice text={advice} />}
			<View style={styles.finder}>
				<CameraView
					key={attempt}
					ref={camera}
					lens={lens}
					mode={lens.modes.includes('hdr') ? 'hdr' : 'photo'}
					photoSize={PHOTO_SIZE}
					// A phone that faces the ceiling cannot tell which way up it is.
					orientationSource="interface"
					onReady={() => setIsReady(true)}
					onError={failure => {
						guide.pause();
						setCameraError(failure);
					}}
					style={styles.fill}
				/>
				{guide.isRunning && <Sights store={store} aim={guide.aim} />}
				{!guide.isRunning && landmark && (
					<Image
						source={{ uri: files.uriOf(landmark.path) }}
						alt={t('landmark')}
						contentFit="contain"
						cachePolicy="none"
						style={styles.ghost}
					/>
				)}
			</View>
			<ActionBar>
				{guide.isRunning && (
					<Button
						grow
						title={t('retake')}
						disabled={shots.length === 0}
						onPress={() => store.takeBackShot().catch(notifyError)}
					/>
				)}
				{(guide.isRunning || shots.length > 0) && (
					<Button
						grow
						title={t('finish')}
						disabled={shots.length === 0}
						onPress={finishEarly}
					/>
				)}
				{!guide.isRunning && (
					<Button
						grow
						tone="action"
						icon={Camera}
						title={t(landmark ? 'resume' : 'start')}
						busy={guide.isStarting}
						disabled={!isReady || Boolean(cameraError)}
						onPress={guide.start}
					/>
				)}
			</ActionBar>
		</>
	);
});

/** The viewfinder and its targets, on the widest lens that faces away. */
export function GuidedShooting({ lenses, ...props }) {
	const { t } = useTranslation('phoneCapture');
	const lens = lenses.find(
		({ kind, modes }) =>
			['ultra-wide', 'wide'].includes(kind) && modes.includes('photo'),
	);
	if (lens) return <Shooting lens={lens} {...props} />;
	return (
		<EmptyState icon={CameraOff} title={t('noLens')} text={t('noLensText')} />
	);
}
