import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openVault } from '@/services/vault';
import { panorama, seedTour } from '../../../../server/testing/records';
import { phoneDisk } from '../../../testing/phoneDisk';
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
