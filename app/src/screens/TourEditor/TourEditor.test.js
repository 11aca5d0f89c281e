import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
	fireGestureHandler,
	getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SyncStore } from '@/store/SyncStore';
import { TourListStore } from '@/store/TourListStore';
import { make } from '../../../../server/testing/records';
import { press, type } from '../../../testing/renderApp';
import { renderEditor } from '../../../testing/renderEditor';

const heading = name => screen.findByRole('heading', { name });

const expectLayout = (tour, layout) =>
	waitFor(() => {
		const { floors, scenes } = tour.contents;
		const namesOn = floor =>
			scenes
				.filter(scene => scene.floorId === floor.id)
				.map(({ name }) => name);
		expect(floors.map(floor => [floor.name, ...namesOn(floor)])).toEqual(
			layout,
		);
	});

test('floors and scenes are organised, and every step can be undone', async () => {
	const { tour } = await renderEditor({ A: 'red', B: 'blue', C: null });
	expect(await screen.findByRole('button', { name: 'C' })).toHaveTextContent(
		/Downloading…/,
	);

	await press('Options for C');
	await press('Reorder');
	await press('First');
	await press('Floor options');
	await press('Add a floor');
	await type('Name', 'Attic');
	await press('Save');
	await screen.findByRole('tab', { name: 'Attic', selected: true });
	fireEvent(screen.getByTestId('pager'), 'pageSelected', {
		nativeEvent: { position: 0 },
	});
	await screen.findByRole('tab', { name: 'Ground floor', selected: true });
	await press('Options for A');
	await press('Move to another floor');
	await press('Attic');
	await expectLayout(tour, [
		['Ground floor', 'C', 'B'],
		['Attic', 'A'],
	]);

	await press('Floor options');
	await press(/Delete floor/);
	await expectLayout(tour, [['Attic', 'A', 'C', 'B']]);

	await act(async () => {
		while (tour.canUndo) await tour.undo();
	});
	await expectLayout(tour, [['Ground floor', 'A', 'B', 'C']]);
	await press('Redo');
	await expectLayout(tour, [['Ground floor', 'C', 'A', 'B']]);
});

test('a pin is dragged where the finger goes, also on a pinched map', async () => {
	const { tour } = await renderEditor({ A: 'red' });
	const layout = { width: 416, height: 416 };
	fireEvent(screen.getByTestId('scene-map'), 'layout', {
		nativeEvent: { layout },
	});
	const gesture = (id, events) =>
		act(async () => fireGestureHandler(getByGestureTestId(id), events));

	const focus = { focalX: 208, focalY: 208 };
	await gesture(
		'map-pinch',
		[1, 1, 2, 2].map(scale => ({ ...focus, scale })),
	);
	await gesture(
		'map-drag',
		[208, 208, 288, 288].map(x => ({ x, y: 208 })),
	);
	await waitFor(() =>
		expect(tour.contents.scenes[0]).toMatchObject({
			mapX: 0.6,
			mapY: 0.5,
			autoPin: false,
		}),
	);
});

test("each finding of the check opens its fix, and another device's work arrives", async () => {
	const { tour, api, seeded, workspace } = await renderEditor(
		{ Hall: 'red', 'Scene 2': 'blue' },
		[['Hall', 'Scene 2']],
	);
	await press('3 to fix');
	await press(/Scene 2 has no real name/);
	await type('Name', 'Den');
	await press('Save');
	await press(/Den is a dead end/);
	await screen.findByText('Now aim at the way back to Hall.');
	await press('Confirm and stay');
	await press('Back');
	await heading('Nothing to fix');

	// The backup lists the hotspot first, since its scene was changed after it.
	const loft = await api.put('scene', make.scene(seeded.floor, { order: 9 }));
	await api.put('hotspot', make.hotspot(loft, seeded.scenes.Hall));
	await api.put('scene', {
		...loft,
		name: 'Loft',
		updatedAt: new Date(Date.now() + 1000).toISOString(),
	});
	await act(() => workspace.store(SyncStore).syncNow());
	await screen.findByText('Loft cannot be reached from the start');
	expect(tour.contents.hotspots).toHaveLength(3);
});

test('a free tour is renamed, not duplicated, and undeleted only while there is room', async () => {
	const { tour, workspace } = await renderEditor({});
	const tours = workspace.store(TourListStore);
	await press('Preview');
	await screen.findByText('Add at least one scene first.');

	await press('Tour settings');
	await press('Rename tour');
	await type('Title', 'Spring viewing');
	await press('Save');
	await press(/Duplicate tour/);
	await screen.findByText(/Restore/);
	expect(tours.all).toHaveLength(1);
	await press('Back');

	await press('Delete tour');
	await press('Delete');
	await screen.findByText('Spring viewing deleted.');
	expect(tours.all).toEqual([]);
	await press('Undo');
	await screen.findByRole('button', { name: /Spring viewing/ });

	await act(async () => {
		await tour.remove();
		await tours.create(tour.property.id);
	});
	await expect(tour.restore()).rejects.toMatchObject({ code: 'tour_limit' });
});

test('a Pro user duplicates a tour with its links', async () => {
	await renderEditor({ A: 'red', B: 'blue' }, ['AB', 'BA'], { pro: true });
	await press('Tour settings');
	await press(/Duplicate tour/);
	await heading('Open house (copy)');
	await screen.findByText('2 scenes');
	await screen.findByRole('button', { name: 'Ready' });
});
