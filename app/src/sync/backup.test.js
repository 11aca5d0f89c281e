import { screen, waitFor } from '@testing-library/react-native';
import { UploadTask } from 'expo-file-system';
import { readOutbox } from '@/database/outbox';
import { serverUrl } from '@/services/serverUrl';
import { PropertyStore } from '@/store/PropertyStore';
import { SceneImageStore } from '@/store/SceneImageStore';
import { SyncStore } from '@/store/SyncStore';
import { TourListStore } from '@/store/TourListStore';
import * as files from '@/services/files';
import { signUp } from '../../../server/testing/client';
import { make, panorama, seedTour } from '../../../server/testing/records';
import { phoneNetwork } from '../../testing/phoneNetwork';
import {
	launchApp,
	press,
	renderApp,
	type,
	willSignInAs,
} from '../../testing/renderApp';

const namesOnServer = async api =>
	(await api.ok('GET', '/sync')).records.map(({ record }) => record.name);

/** Lets `answer(request)` stand in for the server where it gives a Response. */
function intercept(answer) {
	const spy = jest
		.spyOn(globalThis, 'fetch')
		.mockImplementation(
			async (request, init) =>
				(request.url && (await answer(request))) ||
				phoneNetwork.fetch(request, init),
		);
	return () => spy.mockRestore();
}

async function addProperty(name) {
	await press('Add property');
	await type('Name', name);
	await press('Save');
	await screen.findByRole('heading', { name });
	await press('Back');
}

async function addPhoto(workspace, colour) {
	const bytes = await panorama(colour);
	const path = files.scratchPath('jpg');
	const writer = await files.openWriter(path);
	await writer.write(bytes);
	await writer.close();
	const images = workspace.store(SceneImageStore);
	const { imageHash } = await images.add({ uri: files.uriOf(path) });
	return { bytes, imageHash };
}

test('acceptance 7: an edit made offline survives a restart, uses no tries, and syncs on reconnecting', async () => {
	const { api } = await renderApp();
	phoneNetwork.setOnline(false);
	await addProperty('Elm Street');
	screen.unmount();

	const { workspace } = await launchApp();
	await screen.findByText('Offline — changes saved on this phone');
	await screen.findByText('On this phone');
	expect(await readOutbox(workspace.database)).toMatchObject([{ tries: 0 }]);

	phoneNetwork.setOnline(true);
	await screen.findByText('Synced');
	expect(await namesOnServer(api)).toEqual(['Elm Street']);
});

test('a record is marked after five failed tries, holds up no other, and Retry sends it', async () => {
	const { api, workspace } = await renderApp();
	const sync = workspace.store(SyncStore);
	let tries = 0;
	const stopFailing = intercept(async request => {
		if (!(await request.clone().text()).includes('Unlucky')) return null;
		tries += 1;
		// Skips the back-off, which would only make the test slow.
		sync.syncNow();
		return new Response('', { status: 503 });
	});
	await addProperty('Unlucky');
	await addProperty('Lucky');

	await screen.findByText('Sync error');
	await screen.findByText('Synced');
	expect(tries).toBe(5);
	expect(await namesOnServer(api)).toEqual(['Lucky']);

	stopFailing();
	await press('Retry');
	await waitFor(() => expect(sync.stateOf()).toBe('synced'));
	expect(await namesOnServer(api)).toEqual(['Lucky', 'Unlucky']);
});

test.each([
	['with Pro', api => api.goPro()],
	[
		'once the other is deleted elsewhere',
		(api, { tour }) =>
			api.put('tour', {
				...tour,
				updatedAt: undefined,
				deletedAt: tour.updatedAt,
			}),
	],
])(
	'a tour that the server refuses stays on the phone, explained, and goes up %s',
	async (_, makeRoom) => {
		const { api, workspace } = await renderApp();
		await addProperty('Elm Street');
		await screen.findByText('Synced');
		const resume = workspace.store(SyncStore).pause();
		await workspace.store(SyncStore).syncNow();
		const [property] = workspace.store(PropertyStore).all;
		const tourId = await workspace.store(TourListStore).create(property.id);
		const other = await seedTour(api, [], { name: 'From the tablet' });
		resume();

		await screen.findByText(/not backed up.*one tour at a time/);
		expect(workspace.store(TourListStore).get(tourId)).toBeTruthy();

		await makeRoom(api, other);
		await workspace.store(SyncStore).syncNow();
		await waitFor(() =>
			expect(workspace.store(SyncStore).stateOf()).toBe('synced'),
		);
		const { records } = await api.ok('GET', '/sync');
		expect(records.map(({ record }) => record.tourId)).toContain(tourId);
	},
);

test('a photo goes up once, though its reply is lost and two scenes use it', async () => {
	const { api, workspace, seeded } = await renderApp({ seed: seedTour });
	const sync = workspace.store(SyncStore);
	const { bytes, imageHash } = await addPhoto(workspace, 'teal');

	const { uploadAsync } = UploadTask.prototype;
	const upload = jest
		.spyOn(UploadTask.prototype, 'uploadAsync')
		.mockImplementation(async function loseReply() {
			await uploadAsync.call(this);
			throw new Error('The network connection was lost.');
		});
	const scenes = [1, 2].map(() => make.scene(seeded.floor, { imageHash }));
	await workspace.records.save(
		scenes.map(record => ({ type: 'scene', record })),
	);

	await waitFor(() => expect(upload).toHaveBeenCalled());
	await waitFor(() => expect(sync.stateOf()).toBe('synced'));
	expect(upload).toHaveBeenCalledTimes(1);
	const stored = await api.ok('GET', `/scenes/${scenes[1].id}/image`);
	expect(stored.equals(bytes)).toBe(true);
	upload.mockRestore();
});

test.each(['before', 'after'])(
	'a photo replaced just %s the old one arrives is still backed up',
	async moment => {
		const { api, workspace, seeded } = await renderApp({ seed: seedTour });
		const sync = workspace.store(SyncStore);
		const old = await addPhoto(workspace, 'teal');
		const replacement = await addPhoto(workspace, 'navy');
		const scene = make.scene(seeded.floor);
		const show = ({ imageHash }) =>
			workspace.records.save([
				{ type: 'scene', record: { ...scene, imageHash } },
			]);
		const replace = () => show(replacement).then(() => sync.syncNow());

		const { uploadAsync } = UploadTask.prototype;
		const upload = jest
			.spyOn(UploadTask.prototype, 'uploadAsync')
			.mockImplementationOnce(async function overtaken() {
				if (moment === 'before') await replace();
				const reply = await uploadAsync.call(this);
				if (moment === 'after') await replace();
				return reply;
			});
		await show(old);

		await waitFor(() => expect(upload).toHaveBeenCalled());
		await waitFor(() => expect(sync.stateOf()).not.toBe('syncing'));
		upload.mockRestore();
		expect(sync.stateOf()).toBe('synced');
		const stored = await api.ok('GET', `/scenes/${scene.id}/image`);
		expect(stored.equals(replacement.bytes)).toBe(true);
	},
);

test('a 401 that a refresh does not cure returns to Sign-in, with no question left open', async () => {
	const { workspace } = await renderApp();
	await press('Account');
	await press('Delete account');
	await screen.findByText('Delete your account?');
	const stopRefusing = intercept(
		({ url }) => url.includes('/sync') && new Response('', { status: 401 }),
	);
	workspace.store(SyncStore).syncNow();

	await screen.findByText(/Your session has expired/);
	stopRefusing();
	expect(screen.queryByText('Delete your account?')).toBeNull();
});

test('after a session expires, a second account sees and uploads nothing of the first', async () => {
	const first = await renderApp();
	const second = await signUp(serverUrl);
	phoneNetwork.setOnline(false);
	await addProperty('Unsent work');
	let refreshes = 0;
	const stopRefusing = intercept(request => {
		if (request.url.endsWith('/healthz')) return null;
		const isRefresh = request.url.endsWith('/auth/refresh');
		refreshes += Number(isRefresh);
		const error = { code: 'invalid_grant', message: 'Expired.' };
		return Response.json(error, { status: isRefresh ? 400 : 401 });
	});
	phoneNetwork.setOnline(true);
	await screen.findByText(/Your session has expired/);
	expect(refreshes).toBe(1);
	stopRefusing();

	willSignInAs(second.user.email);
	await press('Sign in');
	await screen.findByText('Add your first property');
	await press('Account');
	await press('Sign out');
	await screen.findByText(/Everything is removed from this phone/);
	await press('Sign out now');
	await screen.findByRole('button', { name: 'Explore sample' });
	expect(await namesOnServer(second)).toEqual([]);

	willSignInAs(first.email);
	await press('Sign in');
	await screen.findByText('Unsent work');
	await screen.findByText('Synced');
	expect(await namesOnServer(first.api)).toEqual(['Unsent work']);
});
