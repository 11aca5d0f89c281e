import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInSheet } from 'expo-web-browser';
import { App } from '@/App';
import { serverUrl } from '@/services/serverUrl';
import { openVault } from '@/services/vault';
import { AccountStore } from '@/store/AccountStore';
import { signUp, testPassword } from '../../server/testing/client';
import { phoneNetwork } from './phoneNetwork';

const restore = jest.spyOn(AccountStore.prototype, 'restore');

beforeEach(() => phoneNetwork.setOnline(true));

/** Presses the control with this accessible name, once it is there. */
export const press = async (name, role = 'button') =>
	void fireEvent.press(
		await screen.findByRole(role, { name, disabled: false }),
	);

export const type = async (label, text) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

/** Launches the app as the phone was left; gives its AccountStore. */
export async function launchApp() {
	render(<App />);
	await screen.findByRole('heading');
	return restore.mock.contexts.at(-1);
}

export function renderGuest() {
	openVault().remove('session');
	return launchApp();
}

export const willSignInAs = email => {
	signInSheet.fields = { email, password: testPassword };
};

/**
 * The whole app at Properties, signed in to a new account on the real server.
 * `seed(api)` fills the backup first (see server/testing); its result is `seeded`.
 */
export async function renderApp({ pro = false, seed } = {}) {
	const email = `${randomUUID()}@example.com`;
	const api = await signUp(serverUrl, { email });
	if (pro) await api.goPro();
	const seeded = await seed?.(api);
	const account = await renderGuest();
	willSignInAs(email);
	await press('Sign in');
	await screen.findByRole('heading', { name: 'Properties' });
	return { account, workspace: account.workspace, api, email, seeded };
}

/** From Properties to the editor of a new tour in a new property. */
export async function createTour(name = 'Elm Street') {
	await press('Add property');
	await type('Name', name);
	await press('Save');
	await press('New tour');
}

/** From Properties to the editor of a tour that `seedTour` made. */
export async function openTour({ property, tour }) {
	await press(new RegExp(property.name));
	await press(new RegExp(tour.title));
}
