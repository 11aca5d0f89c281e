import { screen, waitFor } from '@testing-library/react-native';
import { imageToLevel } from '@tours/core/sphere';
import { press, type } from '../../../testing/renderApp';
import { renderEditor, viewer } from '../../../testing/renderEditor';

const linksOf = tour =>
	tour.contents.hotspots.map(({ sceneId, targetSceneId }) =>
		[sceneId, targetSceneId].map(id => tour.sceneById.get(id).name).join(''),
	);

const heading = name => screen.findByRole('heading', { name });

test('acceptance 5 and 6: a doorway is linked, previewed, and goes with its scene', async () => {
	const { tour, seeded } = await renderEditor({ A: 'red', B: 'blue' });
	const { A, B } = seeded.scenes;

	await press('A');
	const editor = await viewer();
	const aim = (scene, yaw) =>
		editor.post({
			type: 'view',
			sceneId: scene.id,
			view: { yaw, pitch: -10, fov: 85 },
		});
	await aim(A, 40);
	await press('Add hotspot here');
	await press('B');
	await screen.findByText('Now aim at the way back to A.');
	expect(editor.place().sceneId).toBe(B.id);
	await aim(B, -100);
	await press('Confirm and return');
	await heading('A');
	expect(editor.place().view.yaw).toBe(40);

	await press('Preview');
	const preview = await viewer();
	const { mode, tour: shown } = preview.shown();
	expect([mode, preview.place().sceneId]).toEqual(['visit', A.id]);
	expect(shown.scenes.map(scene => scene.hotspots)).toMatchObject([
		[{ targetSceneId: B.id, yaw: 40, pitch: -10, arrivalYaw: 80 }],
		[{ targetSceneId: A.id, yaw: -100, arrivalYaw: -140 }],
	]);

	await preview.post({ type: 'scene', sceneId: B.id });
	await press('Edit this room');
	await press('Options for B');
	await press('Delete scene');
	await screen.findByRole('button', { name: 'Add scene' });
	await press('Preview');
	await heading('Preview');
	expect((await viewer()).shown().tour.scenes).toMatchObject([
		{ name: 'A', hotspots: [] },
	]);
	expect(linksOf(tour)).toEqual([]);
});

test('a hotspot in a tilted room is placed, labelled, retargeted and deleted', async () => {
	const { tour, seeded } = await renderEditor({
		A: 'red',
		B: 'blue',
		C: 'green',
	});
	const sceneId = seeded.scenes.A.id;
	const hotspot = () => tour.contents.hotspots[0];

	await press('A');
	const editor = await viewer();
	await press('Options for A');
	await press('Level the horizon');
	await press('Increase Tilt forward');
	await waitFor(() => expect(tour.contents.scenes[0].pitch).toBe(0.1));
	await press('Done');

	const view = { yaw: 30, pitch: 5, fov: 85 };
	await editor.post({ type: 'view', sceneId, view });
	await press('Open on this view');
	await waitFor(() => expect(tour.contents.scenes[0].initialYaw).toBe(30));
	await press('Add hotspot here');
	await press('B');
	await press('Skip');
	await heading('A');
	expect(linksOf(tour)).toEqual(['AB']);
	expect(imageToLevel(hotspot(), { pitch: 0.1 }).pitch).toBeCloseTo(5, 5);

	const choose = async item => {
		await editor.post({
			type: 'markerPress',
			kind: 'hotspot',
			id: hotspot().id,
		});
		await press(item);
	};
	await choose('Label hotspot');
	await type('Label', 'x'.repeat(81));
	await press('Save');
	await screen.findByText('Label has 81 characters; the most is 80.');
	await type('Label', 'Mind the step');
	await press('Save');
	await waitFor(() => expect(hotspot().label).toBe('Mind the step'));

	await choose('Change where it leads');
	await press('C');
	await waitFor(() => expect(linksOf(tour)).toEqual(['AC']));
	await choose('Add the way back');
	await press('Confirm and return');
	await heading('A');
	await choose('Delete it and the way back');
	await screen.findByText('Both hotspots deleted.');
	expect(linksOf(tour)).toEqual([]);
});
