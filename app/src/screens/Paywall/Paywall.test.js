import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@tours/core/plan';
import { serverUrl } from '@/services/serverUrl';
import { signUp } from '../../../../server/testing/client';
import { press, renderGuest, willSignInAs } from '../../../testing/renderApp';

test('a guest signs in before buying; the Paywall stays open until a purchase goes through', async () => {
	const api = await signUp(serverUrl);
	await renderGuest();
	await press('Explore sample');
	await press('See Pro');
	await screen.findByText('$119.99 a year');
	willSignInAs(api.user.email);
	await press('Sign in to subscribe');

	await press('Restore');
	await screen.findByText(/No subscription was found/);
	for (const outcome of ['cancelled', 'unavailable']) {
		process.env.EXPO_PUBLIC_BILLING = outcome;
		await press('Subscribe');
		await screen.findByText(new RegExp(outcome));
	}
	expect((await api.ok('GET', '/me')).plan).toBe('free');

	delete process.env.EXPO_PUBLIC_BILLING;
	await press(/Yearly/, 'radio');
	await press('Subscribe');
	await screen.findByRole('heading', { name: 'Properties' });
	const { proExpiresAt } = await api.ok('GET', '/me');
	expect(Math.round((Date.parse(proExpiresAt) - Date.now()) / DAY_MS)).toBe(
		365,
	);
});
