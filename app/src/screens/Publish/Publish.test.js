import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { renameTour } from '@tours/core/edits/tour';
import Share from 'react-native-share';
import { QrCode } from '@/components/atoms';
import { TourStore } from '@/store/TourStore';
import { publish } from '../../../../server/testing/publishing';
import { make, panorama, seedTour } from '../../../../server/testing/records';
import { phoneNetwork } from '../../../testing/phoneNetwork';
import {
	launchApp,
	openTour,
	press,
	renderApp,
} from '../../../testing/renderApp';

const seed = async api => seedTour(api, [await panorama('teal')]);

async function openPublish(seeded) {
	await openTour(seeded);
	await press('Publish');
	await screen.findByRole('heading', { name: 'Publish' });
}

test('a publish asked for offline survives a restart; later edits wait for Update', async () => {
	const { seeded } = await renderApp({ pro: true, seed });
	await openPublish(seeded);
	phoneNetwork.setOnline(false);
	await press('Publish');
	await screen.findByText('Queued');
	screen.unmount();

	phoneNetwork.setOnline(true);
	const { workspace } = await launchApp();
	await openPublish(seeded);
	await press('Copy link');
	const url = await Clipboard.getString();
	const pageText = async () => (await fetch(url)).text();
	expect(await pageText()).toContain('Open house');
	await press('Share');
	expect(Share.open).toHaveBeenLastCalledWith(
		expect.objectContaining({ message: url }),
	);

	const tour = workspace.store(TourStore, seeded.tour.id);
	await tour.apply(renameTour, { title: 'Second viewing' });
	await screen.findByText('Changes not published');
	expect(await pageText()).not.toContain('Second viewing');
	await press('Update');
	await screen.findByText('Published');
	expect(await pageText()).toContain('Second viewing');
});

test('the embed code, a room’s link and the QR code follow the chosen link', async () => {
	const { seeded } = await renderApp({ pro: true, seed });
	await openPublish(seeded);
	await press('Publish');
	const copied = async name => {
		await press(name);
		return Clipboard.getString();
	};
	const plain = await copied('Copy link');
	expect(await copied(/Copy embed code/)).toContain(`<iframe src="${plain}"`);

	await press('Branded link', 'radio');
	const branded = await copied('Copy link');
	expect(branded).not.toBe(plain);
	expect(await copied(/Copy embed code/)).toContain(`<iframe src="${branded}"`);
	expect(await copied(/Seen 0 times/)).toBe(
		`${branded}?room=${seeded.scenes[0].id}`,
	);
	await press('QR code');
	await screen.findByLabelText('QR code of the link');
	expect(screen.UNSAFE_getByType(QrCode).props.text).toBe(branded);
});

test('a room added since publishing has no link until the update, which shows its progress', async () => {
	const { seeded } = await renderApp({
		pro: true,
		async seed(api) {
			const first = await seed(api);
			await publish(api, first.tour);
			const cellar = make.scene(first.floor, { name: 'Cellar', order: 1 });
			await api.put('scene', cellar);
			await api.ok('PUT', `/scenes/${cellar.id}/image`, await panorama('gray'));
			return first;
		},
	});
	const roomLinks = () => screen.findAllByRole('button', { name: /Seen 0/ });
	await openPublish(seeded);
	expect(await roomLinks()).toHaveLength(1);

	let release;
	const released = new Promise(resolve => (release = resolve));
	const spy = jest
		.spyOn(globalThis, 'fetch')
		.mockImplementation((...call) =>
			released.then(() => phoneNetwork.fetch(...call)),
		);
	await press('Update');
	await screen.findByRole('progressbar');
	release();
	spy.mockRestore();
	await screen.findByText('Published');
	expect(await roomLinks()).toHaveLength(2);
});

test('a failed publish says why, and Retry publishes', async () => {
	const { seeded } = await renderApp({ pro: true, seed });
	await openPublish(seeded);
	const refusal = { code: 'quota_exceeded', message: 'The account is full.' };
	const spy = jest
		.spyOn(globalThis, 'fetch')
		.mockImplementation(async (request, init) =>
			request.method === 'POST'
				? Response.json(refusal, { status: 413 })
				: phoneNetwork.fetch(request, init),
		);
	await press('Publish');
	await screen.findByText('Publishing failed');
	expect(screen.getByText('The account is full.')).toBeOnTheScreen();

	spy.mockRestore();
	await press('Retry');
	await screen.findByRole('button', { name: 'Copy link' });
});
