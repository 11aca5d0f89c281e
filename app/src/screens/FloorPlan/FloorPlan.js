import { setFloorPlan } from '@tours/core/edits/floors';
import { movePin } from '@tours/core/edits/scenes';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { EmptyState, Notice, SceneMap, UndoRedo } from '@/components/molecules';
import { Page } from '@/components/template';
import { announce, attempt, menu } from '@/editing/commands';
import { takeInPlan } from '@/editing/takeInPlan';
import { tourScreen } from '@/editing/tourScreen';
import { useLeaveWith } from '@/editing/useLeaveWith';
import { notifyError } from '@/services/dialogs';
import { pickFromFiles, pickFromLibrary } from '@/services/picker';
import { useStore } from '@/store';
import { SceneImageStore } from '@/store/SceneImageStore';

export const FloorPlan = tourScreen(function FloorPlan({
	tour,
	route: { params },
	navigation,
}) {
	const { t } = useTranslation('finishing');
	const images = useStore(SceneImageStore);
	const [isReading, setIsReading] = useState(false);
	const dropPin = useCallback(pin => attempt(tour, movePin, pin), [tour]);
	const { floorId } = params;
	const floor = tour.contents.floors.find(({ id }) => id === floorId);
	useLeaveWith(floor);
	if (!floor) return null;

	async function pickPlan(pick) {
		try {
			const [picked] = await pick({ multiple: false });
			if (!picked) return;
			setIsReading(true);
			const plan = await takeInPlan(images, picked);
			await tour.apply(setFloorPlan, { floorId, plan });
		} catch (error) {
			notifyError(error);
		} finally {
			setIsReading(false);
		}
	}

	const choose = () =>
		menu(t('plan.choose'), [
			{
				title: t('plan.library'),
				icon: Images,
				run: () => pickPlan(pickFromLibrary),
			},
			{
				title: t('plan.files'),
				icon: Folder,
				run: () => pickPlan(pickFromFiles),
			},
		]);

	const remove = async () =>
		(await attempt(tour, setFloorPlan, { floorId, plan: null })) &&
		announce(tour, t('plan.removed'));

	const actions = floor.planHash ? (
		<>
			<Button grow title={t('remove')} onPress={remove} />
			<Button grow title={t('plan.replace')} onPress={choose} />
			<Button
				grow
				tone="action"
				title={t('common:done')}
				onPress={() => navigation.goBack()}
			/>
		</>
	) : (
		<Button grow tone="action" title={t('plan.choose')} onPress={choose} />
	);

	return (
		<Page
			title={t('plan.title')}
			subtitle={floor.name}
			headerActions={<UndoRedo tour={tour} />}
			actions={!isReading && actions}
		>
			{isReading ? (
				<Spinner label={t('plan.reading')} />
			) : floor.planHash ? (
				<>
					<Notice
						text={t(
							images.has(floor.planHash) ? 'plan.hint' : 'plan.downloading',
						)}
					/>
					<SceneMap
						contents={tour.contents}
						floorId={floorId}
						onPinMove={dropPin}
					/>
				</>
			) : (
				<EmptyState
					icon={MapIcon}
					title={t('plan.empty')}
					text={t('plan.emptyText')}
				/>
			)}
		</Page>
	);
});
