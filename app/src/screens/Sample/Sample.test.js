import { existsSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pathOfUri } from '../../../testing/phoneDisk';
import { phoneNetwork } from '../../../testing/phoneNetwork';
import { press, renderGuest } from '../../../testing/renderApp';
import { webPage } from '../../../testing/webPages';

const post = message =>
	act(() => webPage('panorama').post(JSON.stringify(message)));

/** Plays the viewer's page as it loads, and gives what it is told to show. */
async function loadViewer() {
	await waitFor(() => expect(webPage('panorama')).toBeDefined());
	const { received } = webPage('panorama');
	await waitFor(() => {
		post({ type: 'ready' });
		expect(received).not.toHaveLength(0);
	});
	return JSON.parse(received.at(-1));
}

test('acceptance 1: a guest walks the sample offline, with nothing to edit', async () => {
	const account = await renderGuest();
	act(() => phoneNetwork.setOnline(false));
	await press('Explore sample');

	const { tour, pictures, mode, resume } = await loadViewer();
	expect(mode).toBe('visit');
	expect(screen.getByText(/rendered home/)).toBeOnTheScreen();
	expect(
		screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel),
	).toEqual(['Back', 'See Pro', 'Sign in']);
	for (const { image } of tour.scenes) {
		expect(existsSync(pathOfUri(pictures[image].view))).toBe(true);
		expect(existsSync(pathOfUri(pictures[image].thumbnail))).toBe(true);
	}

	const start = tour.scenes.find(({ id }) => id === resume.sceneId);
	expect(start.name).toBe('Dining room');
	const [{ targetSceneId }] = start.hotspots;
	post({ type: 'scene', sceneId: targetSceneId });

	await press('See Pro');
	await screen.findByRole('heading', { name: /Pro/ });
	await press('Back');
	expect((await loadViewer()).resume.sceneId).toBe(targetSceneId);
	expect(account.workspace).toBeNull();
});
