import { act, screen, waitFor } from '@testing-library/react-native';
import { TourStore } from '@/store/TourStore';
import { seedRooms } from '../../server/testing/seedRooms';
import { openTour, renderApp } from './renderApp';
import { webPage } from './webPages';

/** The app at the editor of a tour from `seedRooms`; `tour` is its store. */
export async function renderEditor(rooms, links, options) {
	const seed = api => seedRooms(api, rooms, links);
	const app = await renderApp({ ...options, seed });
	await openTour(app.seeded);
	await screen.findByRole('button', { name: 'Add scene' });
	return { ...app, tour: app.workspace.store(TourStore, app.seeded.tour.id) };
}

const started = new WeakSet();

/** Plays the page of the 360° view that is, or is about to be, on screen. */
export async function viewer() {
	await waitFor(() => expect(started.has(webPage('panorama'))).toBe(false));
	await waitFor(() => expect(webPage('panorama')).toBeDefined());
	const page = webPage('panorama');
	started.add(page);
	const post = message => act(async () => page.post(JSON.stringify(message)));
	await post({ type: 'ready' });
	const messages = () => page.received.map(text => JSON.parse(text));
	await waitFor(() => expect(messages()).not.toEqual([]));
	return {
		post,
		shown: () => messages().findLast(({ type }) => type === 'show'),
		/** The scene and view that the app last asked for. */
		place: () =>
			messages()
				.map(message => (message.sceneId ? message : message.resume))
				.findLast(Boolean),
	};
}
