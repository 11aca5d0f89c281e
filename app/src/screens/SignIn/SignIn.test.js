import { screen } from '@testing-library/react-native';
import { keyStore } from 'expo-secure-store';
import { signInSheet } from 'expo-web-browser';
import { mmkvFiles } from 'react-native-mmkv';
import { createClient } from '@/services/api/client';
import { challengeFor } from '@/services/signInAttempt';
import { phoneNetwork } from '../../../testing/phoneNetwork';
import { press, renderApp, renderGuest } from '../../../testing/renderApp';

test('the PKCE challenge is that of RFC 7636', () => {
	expect(challengeFor('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
		'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
	);
});

test('closing the sheet is no error, and an unreachable server is one', async () => {
	await renderGuest();
	signInSheet.fields = null;
	await press('Sign in');
	expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
	await screen.findByText('Sign in to build tours');
	expect(screen.queryByRole('alert')).toBeNull();

	phoneNetwork.setOnline(false);
	await press('Sign in');
	expect(await screen.findByRole('alert')).toHaveTextContent(
		/cannot be reached/,
	);
});

test('the tokens are encrypted with a key from the key store', async () => {
	await renderApp();
	const { encryptionKey, values } = mmkvFiles.get('vault');
	expect(JSON.parse(values.get('session')).refreshToken).toBeTruthy();
	expect(encryptionKey).toHaveLength(32);
	expect([...keyStore.values()]).toEqual([encryptionKey]);
});

test('a silent server is given 15 seconds', async () => {
	jest.useFakeTimers();
	const fetch = ({ signal }) =>
		new Promise((_, reject) => {
			signal.addEventListener('abort', () => reject(signal.reason));
		});
	const failed = jest.fn();
	createClient('http://127.0.0.1', { fetch }).send('me').catch(failed);

	await jest.advanceTimersByTimeAsync(14_999);
	expect(failed).not.toHaveBeenCalled();
	await jest.advanceTimersByTimeAsync(1);
	expect(failed.mock.calls[0][0].code).toBe('timeout');
	jest.useRealTimers();
});
