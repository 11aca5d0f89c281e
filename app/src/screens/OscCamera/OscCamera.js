import { useKeepAwake } from 'expo-keep-awake';
import Camera from 'lucide-react-native/icons/camera';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button, ProgressBar } from '@/components/atoms';
import { PendingScenes } from '@/components/molecules';
import { Page } from '@/components/template';
import { notify } from '@/services/dialogs';
import { useStore } from '@/store';
import { OscCameraSession } from '@/store/OscCameraSession';
import { TourStore } from '@/store/TourStore';
import { CameraProblem } from './CameraProblem';
import { CameraSettings } from './CameraSettings';
import { JoinSteps } from './JoinSteps';

function useConnection(session) {
	useEffect(() => {
		session.connect();
		// The user is back from the Wi-Fi settings, or has answered iOS's prompt.
		const foreground = AppState.addEventListener('change', state => {
			if (state === 'active' && !session.model) session.connect();
		});
		return () => {
			foreground.remove();
			session.disconnect();
		};
	}, [session]);
}

export const OscCamera = observer(function OscCamera({ navigation, route }) {
	const { t } = useTranslation('osc');
	const { tourId, floorId } = route.params;
	const session = useStore(OscCameraSession, tourId);
	const tour = useStore(TourStore, tourId);
	const { model, error, state, isWorking } = session;
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	useConnection(session);

	// The next room is on the floor where the last one was saved.
	const [sceneAtStart] = useState(tour.currentSceneId);
	const lastSaved =
		tour.currentSceneId !== sceneAtStart &&
		tour.sceneById.get(tour.currentSceneId);

	async function capture() {
		const shot = await session.capture(lastSaved?.floorId ?? floorId);
		if (!shot || !navigation.isFocused()) return;
		if (shot.isUnstitched) notify(t('unstitched'), { tone: 'danger' });
		navigation.navigate('SceneReview', { tourId });
	}

	function captureAnew() {
		session.set({ shot: null });
		capture();
	}

	const hasEarlierShot = Boolean(model && session.shot) && !isWorking;
	const mainTitle = error
		? 'common:retry'
		: !model
			? 'connect'
			: hasEarlierShot
				? 'collect'
				: 'capture';

	return (
		<Page
			scroll
			title={t('title')}
			actions={
				<>
					{hasEarlierShot && (
						<Button grow title={t('newPhoto')} onPress={captureAnew} />
					)}
					<Button
						grow
						tone="action"
						icon={mainTitle === 'capture' ? Camera : undefined}
						title={t(mainTitle)}
						busy={isWorking}
						onPress={model ? capture : () => session.connect()}
					/>
				</>
			}
		>
			{error && <CameraProblem error={error} />}
			{!isWorking && <PendingScenes tourId={tourId} />}
			{model ? (
				<CameraSettings session={session} />
			) : (
				<JoinSteps hasFailed={Boolean(error)} />
			)}
			{isWorking && (
				<ProgressBar label={t(state)} progress={session.progress} />
			)}
		</Page>
	);
});
