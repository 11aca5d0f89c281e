import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { insertPendingScene } from '@/database/pendingScenes';
import * as files from '@/services/files';
import { openVault } from '@/services/vault';
import { PhoneCaptureStore } from '@/store/PhoneCaptureStore';
import { PresetStore } from '@/store/PresetStore';
import { PublishQueueStore } from '@/store/PublishQueueStore';
import { panorama, seedTour } from '../../../../server/testing/records';
import { phoneDisk } from '../../../testing/phoneDisk';
import { phoneNetwork } from '../../../testing/phoneNetwork';
import { launchApp, press, renderApp, type } from '../../../testing/renderApp';

const seed = async api => seedTour(api, [await panorama('teal')]);
const isOnDisk = ({ folder }) => existsSync(join(phoneDisk.documents, folder));

test('Account shows the plan, keeps contact details, and opens the store', async () => {
	const { api, email } = await renderApp({ pro: true });
	await press('Account');
	await screen.findByText(email);
	expect(screen.getByText(/^Pro until/)).toBeOnTheScreen();

	await press(/Contact details/);
	await type('Email', 'not an address');
	await press('Save');
	await screen.findByText('Email must look like name@example.com.');
	await type('Email', 'sales@example.com');
	await press('Save');
	await screen.findByRole('heading', { name: 'Account' });
	expect((await api.ok('GET', '/me')).agent.email).toBe('sales@example.com');

	Linking.openURL.mockResolvedValue();
	await press(/Manage subscription/);
	expect(Linking.openURL).toHaveBeenCalledWith(
		'https://apps.apple.com/account/subscriptions',
	);
});

test('sign-out lists the unfinished work that only this phone holds', async () => {
	const { workspace, seeded } = await renderApp({ seed: seedTour });
	const tourId = seeded.tour.id;
	await screen.findByText('1 tour');
	await press('Account');
	await press('Sign out');
	await screen.findByText('Sign out now');
	expect(screen.queryByText(/will be lost/)).toBeNull();
	await press('Cancel');
	await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());

	phoneNetwork.setOnline(false);
	const writer = await files.openWriter('scratch/shot.jpg');
	await writer.write(await panorama('teal', 400, 300));
	await writer.close();
	const uri = files.uriOf('scratch/shot.jpg');
	const capture = workspace.store(PhoneCaptureStore, tourId);
	await capture.begin({ uri, lensKind: 'wide', screenAngle: 0 });
	await capture.addShot(uri, { yaw: 0, pitch: 0, roll: 0 });
	await insertPendingScene(workspace.database, tourId, { id: 'a' });
	await insertPendingScene(workspace.database, 'a deleted tour', { id: 'b' });
	await workspace.store(PublishQueueStore).add(tourId);
	await workspace
		.store(PresetStore)
		.save(null, { name: 'Brochure', longSide: 3000, shortSide: 2000 });

	await press('Sign out');
	const list = await screen.findByText(/will be lost/);
	expect(list.props.children.split('\n').slice(1)).toEqual([
		'• 1 scene not yet saved to Open house (Elm Street)',
		'• An unfinished capture of 1 photo for Open house (Elm Street)',
		'• Your request to publish Open house (Elm Street)',
		'• 1 photo preset that you made or changed',
	]);
});

test('a sign-out that a crash cut short is finished at the next launch', async () => {
	const { workspace } = await renderApp({ seed });
	await waitFor(() => expect(isOnDisk(workspace)).toBe(true));
	screen.unmount();
	await workspace.close();
	openVault().remove('session');
	openVault().set('erasing', JSON.stringify(workspace.userId));

	await launchApp();
	expect(isOnDisk(workspace)).toBe(false);
});
