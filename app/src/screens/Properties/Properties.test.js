import { screen } from '@testing-library/react-native';
import { SyncStore } from '@/store/SyncStore';
import { seedTour } from '../../../../server/testing/records';
import { createTour, press, renderApp, type } from '../../../testing/renderApp';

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

test('typed notes are kept though another device deleted the property meanwhile', async () => {
	const { api, workspace, seeded } = await renderApp({ seed: seedTour });
	const { id, name, updatedAt } = seeded.property;
	await press(/Elm Street/);
	await press('Edit property');
	await type('Notes', 'Key under the pot');
	await api.put('property', { id, name, deletedAt: updatedAt });
	await workspace.store(SyncStore).syncNow();
	await press('Save');

	await screen.findByRole('heading', { name: 'Elm Street' });
	expect(await workspace.records.get('property', id)).toMatchObject({
		notes: 'Key under the pot',
		deletedAt: null,
	});
});
