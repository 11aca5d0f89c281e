import { screen } from '@testing-library/react-native';
import { press, renderGuest } from '../../../../testing/renderApp';

let mockIsBroken = true;
jest.mock('@/screens/Sample/Sample', () => {
	const { Text } = require('react-native');
	return {
		Sample() {
			if (mockIsBroken) throw new Error('A fault in one screen.');
			return <Text>Working again</Text>;
		},
	};
});

test('a screen that throws offers Back and Retry, and takes no other with it', async () => {
	jest.spyOn(console, 'error').mockImplementation(() => {});
	await renderGuest();
	await press('Explore sample');
	await screen.findByText('This screen stopped working');
	await press('Back');

	await press('Explore sample');
	await screen.findByText('This screen stopped working');
	mockIsBroken = false;
	await press('Retry');
	expect(await screen.findByText('Working again')).toBeOnTheScreen();
});
