import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteScene, movePin, replacePhoto } from '@tours/core/edits/scenes';
import { imageKeyOf } from '@tours/core/records';
import { DownloadTask } from 'expo-file-system';
import { StyleSheet } from 'react-native';
import { deleteImage } from '@/database/images';
import { LinkStore } from '@/store/LinkStore';
import { TourStore } from '@/store/TourStore';
import { seedTour } from '../../../../server/testing/records';
import { phoneNetwork } from '../../../testing/phoneNetwork';
import {
	launchApp,
	openTour,
	press,
	renderApp,
} from '../../../testing/renderApp';
import { renderEditor } from '../../../testing/renderEditor';
import { extraJobs, webPage } from '../../../testing/webPages';

const photos = ['living-room', 'dining-room', 'kitchen'].map(name =>
	readFileSync(require.resolve(`../../../assets/sample/${name}.jpg`)),
);
const { downloadAsync } = DownloadTask.prototype;
const patiently = { timeout: 60_000 };
const heading = name => screen.findByRole('heading', { name }, patiently);
const jobsRun = () =>
	webPage('imaging')
		.received.map(text => JSON.parse(text).name)
		.filter(Boolean);

afterEach(() => Object.keys(extraJobs).forEach(name => delete extraJobs[name]));

function deferred() {
	const later = {};
	later.promise = new Promise((resolve, reject) =>
		Object.assign(later, { resolve, reject }),
	);
	// It may be rejected before anything waits for it.
	later.promise.catch(() => {});
	return later;
}

/** The screen during a search of blank rooms, which the test ends with `find` or `fail`. */
async function startSearch(rooms) {
	const sightings = deferred();
	extraJobs.linkFeatures = () => ({});
	extraJobs.linkPoses = ({ others }) => others.map(() => []);
	extraJobs.linkSightings = () => sightings.promise;
	const app = await renderEditor(rooms);
	await press(/^Suggest links/);
	await screen.findByRole('progressbar', { name: /^Comparing/ });
	const doorway = ([a, b]) => ({
		a,
		b,
		pointA: { yaw: 90, pitch: 0 },
		pointB: { yaw: -90, pitch: 0 },
		distance: 2,
		odds: 5,
		confident: true,
	});
	const find = (...pairs) => sightings.resolve(pairs.map(doorway));
	return { ...app, find, fail: sightings.reject };
}

test('a search can fail or be cancelled, and its work and answers are kept', async () => {
	extraJobs.linkPoses = () => new Promise(() => {});
	const { seeded, workspace } = await renderApp({
		seed: api => seedTour(api, photos),
	});
	await openTour(seeded);
	await press(/^Suggest links/);
	await screen.findByText(/doors open, lights on/);
	await screen.findByRole('progressbar', {}, patiently);
	await press('Cancel');
	await screen.findByText(/^Stopped/);

	extraJobs.linkPoses = () => Promise.reject(new Error('No room on the disk.'));
	await press('Continue');
	await screen.findByRole('button', { name: 'Retry' }, patiently);
	delete extraJobs.linkPoses;
	await press('Retry');
	await heading('2 doorways found');

	const tour = workspace.store(TourStore, seeded.tour.id);
	const links = workspace.store(LinkStore, seeded.tour.id);
	const [{ a, b }] = links.suggestions;
	expect(tour.contents.hotspots).toEqual([]);
	expect(links.rankTargets(a.sceneId, a)[0]).toBe(b.sceneId);
	expect(links.wayBack(a.sceneId, b.sceneId, a)).toEqual({
		yaw: b.yaw,
		pitch: b.pitch,
	});
	expect(links.wayBack(a.sceneId, b.sceneId, { yaw: a.yaw + 180 })).toBeNull();

	await press('Accept all 2');
	await heading('Nothing more to suggest');
	expect(tour.contents.hotspots).toHaveLength(4);
	await screen.findByText('Undo');
	fireEvent.press(screen.getAllByLabelText('Undo')[0]);
	expect(screen.queryByText('Undo')).toBeNull();
	fireEvent.press(
		(await screen.findAllByRole('button', { name: /^Look at/ }))[0],
	);
	await press('Dismiss');
	await screen.findByText('1 of 1');

	screen.unmount();
	const relaunched = (await launchApp()).workspace;
	await openTour(seeded);
	await press(/^Suggest links/);
	await heading('1 doorway found');
	await heading('Could not place');
	expect(jobsRun()).toEqual(['linkSightings']);

	const { database } = relaunched;
	await deleteImage(database, imageKeyOf('scene', seeded.scenes[0]));
	expect(await database.all('SELECT * FROM link_scenes')).toHaveLength(2);
	expect(await database.all('SELECT * FROM link_pairs')).toHaveLength(1);
});

test('no verdict is given while photos can still arrive', async () => {
	const download = deferred();
	const spy = jest
		.spyOn(DownloadTask.prototype, 'downloadAsync')
		.mockReturnValueOnce(download.promise);
	await renderEditor({ A: 'red', B: 'blue' });
	await press(/^Suggest links/);
	expect(screen.queryByText('No doorways found')).toBeNull();
	await screen.findByRole('progressbar', { name: /^Downloading the photos/ });

	await waitFor(() => expect(spy).toHaveBeenCalled());
	phoneNetwork.setOnline(false);
	download.reject(new Error('The connection was lost.'));
	await heading('No doorways found');
	expect(screen.getAllByText(/not on this phone yet/)).toHaveLength(2);
});

test('a download that does not end can be cancelled, continued or passed over', async () => {
	const stalled = deferred();
	jest
		.spyOn(DownloadTask.prototype, 'downloadAsync')
		.mockImplementationOnce(downloadAsync)
		.mockImplementationOnce(downloadAsync)
		.mockReturnValueOnce(stalled.promise);
	extraJobs.linkFeatures = () => ({});
	extraJobs.linkPoses = ({ others }) => others.map(() => []);
	extraJobs.linkSightings = () => [];
	try {
		await renderEditor({ A: 'red', B: 'blue', C: 'green' });
		await press(/^Suggest links/);
		await press('Cancel');
		await press('Continue');
		await press('Use the 2 already here');
		await heading('No doorways found');
		expect(screen.getAllByText(/not on this phone yet/)).toHaveLength(1);
	} finally {
		stalled.reject(new Error('The connection was lost.'));
	}
});

test.each([
	['Accept the link', ({ find }) => find([0, 1])],
	['Retry', ({ fail }) => fail(new Error('No room on the disk.'))],
])('a press that began on Cancel does not end on %s', async (name, end) => {
	const search = await startSearch({ A: 'red', B: 'blue' });
	const { tour } = search;
	const underFinger = screen.getByRole('button', { name: 'Cancel' });
	end(search);
	await screen.findByRole('button', { name });
	fireEvent.press(underFinger);
	expect(screen.getByRole('button', { name })).toBeOnTheScreen();
	// This takes its turn after any edit that the press began.
	await act(() => tour.load());
	expect(tour.contents.hotspots).toEqual([]);
});

test('rooms joined only to each other are listed', async () => {
	const { find } = await startSearch({
		A: 'red',
		B: 'blue',
		C: 'green',
		D: 'grey',
	});
	find([0, 1], [2, 3]);
	await heading('2 doorways found');
	await screen.findByRole('button', { name: /^C and 1 more room/ });
	await screen.findByText(/1 link is left to add by hand/);
});

test('a short line and both its pins each take a press in their middle', async () => {
	const { find, tour } = await startSearch({ A: 'red', B: 'blue' });
	find([0, 1]);
	await heading('1 doorway found');
	const [A, B] = tour.contents.scenes;
	await act(() => tour.apply(movePin, { sceneId: A.id, x: 0.4, y: 0.4 }));
	await act(() => tour.apply(movePin, { sceneId: B.id, x: 0.53, y: 0.53 }));
	fireEvent(screen.getByTestId('scene-map'), 'layout', {
		nativeEvent: { layout: { width: 390, height: 280 } },
	});
	const targets = screen
		.getAllByRole('button', { name: /^. on the map$|^Suggested link:/ })
		.map(({ props }) => StyleSheet.flatten(props.style))
		.map(({ left, top, width }) => ({
			x: left + width / 2,
			y: top + width / 2,
			reach: width / 2,
		}));
	const topmostAt = point =>
		targets.findLastIndex(({ x, y, reach }) =>
			[x - point.x, y - point.y].every(off => Math.abs(off) <= reach),
		);
	expect(targets.map(topmostAt)).toEqual([0, 1, 2]);
});

test('a moved marker is forgotten when its photo is replaced', async () => {
	const { find, tour, workspace } = await startSearch({
		A: 'red',
		B: 'blue',
		C: 'green',
	});
	find([0, 1]);
	await heading('1 doorway found');
	const links = workspace.store(LinkStore, tour.id);
	const [A, B, C] = tour.contents.scenes;
	act(() => links.move(A.id, B.id, { yaw: 10, pitch: 0 }));
	expect(links.suggestions[0].a.yaw).toBe(10);

	await act(() => tour.apply(replacePhoto, { ...C, sceneId: A.id }));
	await waitFor(() => expect(links.isFinished).toBe(true));
	expect(links.suggestions[0].a.yaw).toBe(90);
});

test('a marker dropped just after its room was deleted is ignored', async () => {
	const { find, tour, workspace } = await startSearch({ A: 'red', B: 'blue' });
	find([0, 1]);
	await heading('1 doorway found');
	const links = workspace.store(LinkStore, tour.id);
	const [A, B] = tour.contents.scenes;
	await act(() => tour.apply(deleteScene, { sceneId: A.id }));
	act(() => links.move(A.id, B.id, { yaw: 10, pitch: 0 }));
	expect(links.suggestions).toEqual([]);
});
