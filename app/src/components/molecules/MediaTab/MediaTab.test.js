import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as files from '@/services/files';
import { MediaStore } from '@/store/MediaStore';
import { fakeVideo } from '../../../../testing/fakeVideo';
import {
	addFromLibrary,
	photo,
	renderMediaTab,
} from '../../../../testing/media';
import { press, type } from '../../../../testing/renderApp';

const threePhotos = () =>
	Promise.all(['red', 'green', 'blue'].map(name => photo(`${name}.jpg`, name)));

const findTile = name => screen.findByRole('button', { name });

async function select(...names) {
	await press('Select');
	for (const name of names) await press(name, 'checkbox');
}

test('media is added untouched, captioned, ordered, filtered, deleted and moved', async () => {
	const { workspace, seeded } = await renderMediaTab();
	const media = workspace.store(MediaStore);
	const photos = await threePhotos();
	await addFromLibrary(
		[
			{ name: 'walk.mov', bytes: fakeVideo(75) },
			{ name: 'broken.mp4', bytes: fakeVideo('?') },
			{ name: 'cut.jpg', bytes: photos[0].bytes.subarray(0, -9) },
			{ name: 'in-cloud.jpg', bytes: Buffer.alloc(0) },
			...photos,
		],
		'3 photos, 1 video',
	);
	expect(screen.getByText(/broken\.mp4: This video is damaged/)).toBeTruthy();
	expect(screen.getByText(/cut\.jpg: /)).toBeTruthy();
	expect(screen.getByText(/in-cloud\.jpg: The photo library/)).toBeTruthy();
	const [video, red, green, blue] = media.itemsOf(seeded.elm.id);
	const order = () => media.itemsOf(seeded.elm.id).map(({ id }) => id);
	const stored = await files.readBytes(media.pathOf(red));
	expect(photos[0].bytes.equals(stored)).toBe(true);
	expect(await files.list(`${workspace.folder}/media`)).toHaveLength(4);
	expect(media.coverUriOf(seeded.elm.id)).toBe(media.thumbnailUriOf(red));

	await press('Video 1, 1:15');
	expect(await screen.findByTestId('expo-video')).toBeTruthy();
	await press('Next');
	await press('Next');
	expect(screen.queryByTestId('expo-video')).toBeNull();
	await press('More');
	await press('Edit caption');
	await type('Caption', 'Morning light');
	await press('Save');
	await screen.findByText('No room · Morning light');
	await press('More');
	await press('Use as cover');
	await screen.findByText('Cover changed.');
	await press('Back');
	await findTile('Photo 3, Morning light, Cover');

	await press('Arrange');
	fireEvent(
		await screen.findByLabelText('Move Photo 4'),
		'accessibilityAction',
		{
			nativeEvent: { actionName: 'earlier' },
		},
	);
	await screen.findByLabelText('Move Photo 4, Morning light');
	await press('Done');
	await select('Photo 2', 'Photo 3');
	await press('More');
	await press('Put first');
	await findTile('Video 3, 1:15');
	expect(order()).toEqual([red.id, blue.id, video.id, green.id]);

	await press('Photos', 'radio');
	await select();
	await press('Select all');
	await screen.findByText('3 selected');
	await press('Delete');
	await screen.findByText('1 video');
	await press('Undo');
	await screen.findByText('3 photos, 1 video');
	expect(order()).toEqual([red.id, blue.id, video.id, green.id]);

	await select(/Cover/);
	await press('More');
	await press('Move to another property');
	await press('Oak Avenue');
	await screen.findByText('2 photos, 1 video');
	expect(media.coverUriOf(seeded.oak.id)).toBe(media.thumbnailUriOf(green));
	expect(media.coverUriOf(seeded.elm.id)).toBe(media.thumbnailUriOf(red));

	await media.removeProperty(seeded.elm.id);
	expect(await media.countAll()).toBe(1);
	expect(await files.list(`${workspace.folder}/media`)).toEqual([green.id]);
});

test('media outlives a property that another device deleted', async () => {
	const { workspace, seeded } = await renderMediaTab();
	await addFromLibrary(await threePhotos(), '3 photos');
	await press('Back');
	const deletedAt = new Date(Date.now() + 1000).toISOString();
	const record = { ...seeded.elm, deletedAt, updatedAt: deletedAt };
	await workspace.records.merge([{ type: 'property', record }]);

	await screen.findByText(
		/Elm Street was deleted on another device\. 3 of its/,
	);
	await press('Open');
	await select(/Photo 1/, 'Photo 2');
	await press('More');
	await press('Move to another property');
	await press('Oak Avenue');
	await screen.findByText('1 photo');

	// A deletion frees its space at the next launch at the latest.
	await select(/Photo 1/);
	await press('Delete');
	await screen.findByText('No photos or videos yet');
	expect(await new MediaStore(workspace).countOf(seeded.oak.id)).toBe(2);
	await waitFor(async () =>
		expect(await files.list(`${workspace.folder}/media`)).toHaveLength(2),
	);
});
