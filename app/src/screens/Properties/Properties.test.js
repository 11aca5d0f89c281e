import { screen } from '@testing-library/react-native';
import { createTour, press, renderApp } from '../../../testing/renderApp';

test('acceptance 2 and 3: a free account makes one tour, and a second opens the Paywall', async () => {
	await renderApp();
	await screen.findByText('Add your first property');
	await createTour();
	await screen.findByRole('heading', { name: 'Virtual tour' });
	await press('Back');
	await screen.findByText('0 scenes');
	expect(screen.getByText('Unpublished')).toBeOnTheScreen();

	await press('New tour');
	await screen.findByRole('heading', { name: 'Go Pro' });
	await press('Back');
	expect(await screen.findAllByText('0 scenes')).toHaveLength(1);
});
