import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import sharp from 'sharp';
import { make } from '../../server/testing/records';
import { pathOfUri } from './phoneDisk';
import { willPick } from './pickers';
import { press, renderApp } from './renderApp';

export const PRIVATE_TEXT = 'private-place';

/** A picked photo in wide colour that carries a position, as a phone's does. */
export const photo = async (name, background, format = 'jpeg') => ({
	name,
	bytes: await sharp({
		create: { width: 80, height: 60, channels: 3, background },
	})
		.withIccProfile('p3')
		.withExif({ IFD3: { GPSMapDatum: PRIVATE_TEXT } })
		.toFormat(format)
		.toBuffer(),
});

/** The app at the Media tab of "Elm Street"; "Oak Avenue" stands beside it. */
export async function renderMediaTab() {
	const app = await renderApp({
		seed: async api => ({
			elm: await api.put('property', make.property()),
			oak: await api.put('property', make.property({ name: 'Oak Avenue' })),
		}),
	});
	await press(/Elm Street/);
	await press('Media', 'tab');
	await screen.findByText('No photos or videos yet');
	return app;
}

export async function addFromLibrary(picked, expectedCount) {
	willPick(picked);
	await press('Add');
	await press('Photo library');
	await screen.findByText(expectedCount);
	await screen.findByRole('button', { name: 'Add' });
}

/** Waits for the share sheet, and gives what it lists as `{name: bytes}`. */
export async function takeShared() {
	await waitFor(() => expect(Share.open).toHaveBeenCalled());
	const paths = Share.open.mock.lastCall[0].urls.map(pathOfUri);
	Share.open.mockClear();
	return Object.fromEntries(
		paths.map(path => [basename(path), readFileSync(path)]),
	);
}
