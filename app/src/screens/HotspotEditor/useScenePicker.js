import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScenePicker } from '@/components/molecules';

/** Gives the sheet to render, and two questions that resolve to a scene. */
export function useScenePicker(tour, linker) {
	const { t } = useTranslation('builder');
	const [question, setQuestion] = useState(null);

	const pick = (title, choices) =>
		new Promise(resolve => setQuestion({ title, choices, resolve }));

	const otherFloor = ({ floorId }) =>
		floorId !== linker.scene.floorId &&
		tour.contents.floors.find(({ id }) => id === floorId).name;

	const pickTarget = point =>
		pick(
			t('link.pickTarget'),
			linker.targets(point).map(({ scene, reason }) => ({
				scene,
				note: reason ? t(`link.reason.${reason}`) : otherFloor(scene) || null,
				tone: reason === 'ahead' ? 'action' : 'quiet',
			})),
		);

	const pickRoom = () => {
		const withExit = new Set(tour.contents.hotspots.map(link => link.sceneId));
		return pick(
			t('link.allRooms'),
			tour.contents.scenes.map(scene => ({
				scene,
				selected: scene.id === linker.sceneId,
				...(withExit.has(scene.id)
					? { note: otherFloor(scene) || null }
					: { note: t('link.noHotspots'), tone: 'attention' }),
			})),
		);
	};

	const sheet = question && (
		<ScenePicker
			title={question.title}
			choices={question.choices}
			onAnswer={scene => {
				setQuestion(null);
				question.resolve(scene);
			}}
		/>
	);
	return { sheet, pickTarget, pickRoom };
}
