import { imageToLevel, tiltOf } from '@tours/core/sphere';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditedPanorama, Notice, Tabs } from '@/components/molecules';

/** A suggestion in 360°, from either of its rooms, with a marker to move. */
export const Doorway = observer(function Doorway({ tour, links, suggestion }) {
	const { t } = useTranslation('links');
	const { id, a, b } = suggestion;
	const [turnedRound, setTurnedRound] = useState(null);
	const [here, there] = turnedRound === id ? [b, a] : [a, b];
	const { sceneId, yaw, pitch } = here;
	const targetSceneId = there.sceneId;
	const nameOf = end => tour.sceneById.get(end.sceneId).name;

	// Only on arrival: the view must not chase a marker that is being moved.
	const [arrival, setArrival] = useState({});
	if (arrival.key !== id + sceneId) {
		const level = imageToLevel(here, tiltOf(tour.sceneById.get(sceneId)));
		setArrival({
			key: id + sceneId,
			view: { yaw: level.yaw, pitch: level.pitch / 2 },
		});
	}

	const patch = useMemo(
		() => ({
			hotspots: [{ id, targetSceneId, yaw, pitch, suggested: true }],
			labels: [],
			locksBlurs: true,
		}),
		[id, targetSceneId, yaw, pitch],
	);
	const move = point => links.move(sceneId, targetSceneId, point);

	return (
		<>
			<EditedPanorama
				{...{ tour, sceneId, patch }}
				view={arrival.view}
				onTap={move}
				onMarkerMove={move}
			/>
			<Notice text={t('review.hint', { name: nameOf(there) })} />
			<Tabs
				tabs={[a, b].map(end => ({ key: end.sceneId, title: nameOf(end) }))}
				selectedKey={sceneId}
				onSelect={key => setTurnedRound(key === b.sceneId ? id : null)}
			/>
		</>
	);
});
