import { changeMark } from '@tours/core/edits/finishing';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EditedPanorama } from '@/components/molecules';
import { attempt } from '@/editing/commands';

const NEW = 'new';

/**
 * The room without its hotspots, with draggable blurs and labels. `trial` is a
 * size that is still under the finger: `{blurId, radius}` or `{tripodCover}`.
 */
export const MarkedRoom = observer(function MarkedRoom({
	tour,
	sceneId,
	showsLabels,
	locksBlurs,
	newLabel,
	onNewLabelMove,
	trial,
	...props
}) {
	const { t } = useTranslation('finishing');
	const { blurs, labels } = tour.description.scenes.find(
		({ id }) => id === sceneId,
	);
	const patch = useMemo(
		() => ({
			hotspots: [],
			locksBlurs,
			labels: newLabel
				? [{ ...newLabel, id: NEW, title: t('label.new') }]
				: showsLabels
					? labels
					: [],
			blurs: blurs.map(blur =>
				blur.id === trial?.blurId ? { ...blur, radius: trial.radius } : blur,
			),
		}),
		[blurs, labels, showsLabels, locksBlurs, newLabel, trial, t],
	);
	return (
		<EditedPanorama
			{...{ tour, sceneId, patch }}
			tripodCover={trial?.tripodCover}
			onMarkerMove={({ kind, id, yaw, pitch }) =>
				id === NEW
					? onNewLabelMove({ yaw, pitch })
					: attempt(tour, changeMark, { type: kind, id, yaw, pitch })
			}
			{...props}
		/>
	);
});
