import { NavigationContext } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import '@/translations';
import { webPage } from '../../../../testing/webPages';
import { Panorama } from './Panorama';

const tour = { title: 'Open house' };
const pictures = {};
const view = { yaw: 40, pitch: -5, fov: 60 };

function setUp(props) {
	const listeners = {};
	let isFocused = true;
	const navigation = {
		isFocused: () => isFocused,
		addListener(name, listener) {
			listeners[name] = listener;
			return () => {};
		},
	};
	const tree = more => (
		<NavigationContext value={navigation}>
			<Panorama
				tour={tour}
				pictures={pictures}
				sceneId="hall"
				{...props}
				{...more}
			/>
		</NavigationContext>
	);
	const { rerender } = render(tree());
	return {
		update: more => rerender(tree(more)),
		setFocused(value) {
			isFocused = value;
			act(() => listeners[value ? 'focus' : 'blur']());
		},
	};
}

const post = message =>
	act(() => webPage('panorama').post(JSON.stringify(message)));
const received = () =>
	webPage('panorama').received.map(text => JSON.parse(text));

async function loadPage() {
	await waitFor(() => expect(webPage('panorama')).toBeDefined());
	post({ type: 'ready' });
	await waitFor(() => expect(received().at(-1)?.type).toBe('show'));
	return received().at(-1);
}

test('a killed or closed page comes back in the same room and view', async () => {
	const onScene = jest.fn();
	const { setFocused } = setUp({ onScene });
	expect(await loadPage()).toMatchObject({ tour, resume: { sceneId: 'hall' } });
	post({ type: 'scene', sceneId: 'loft' });
	post({ type: 'view', sceneId: 'loft', view });
	post({ type: 'view', sceneId: 'hall', view: { yaw: 1 } });
	expect(onScene.mock.calls).toEqual([['loft']]);

	act(() => webPage('panorama').kill());
	expect((await loadPage()).resume).toEqual({ sceneId: 'loft', view });

	setFocused(false);
	expect(webPage('panorama')).toBeUndefined();
	setFocused(true);
	expect((await loadPage()).resume).toEqual({ sceneId: 'loft', view });
});

test('the page is sent only what changed', async () => {
	const { update } = setUp();
	await loadPage();
	post({ type: 'scene', sceneId: 'loft' });
	update({ sceneId: 'loft' });
	update({ sceneId: 'hall', view: { yaw: 90 } });
	update({ sceneId: 'hall', view: { yaw: 90 } });
	update({ sceneId: 'hall', view: { yaw: 10 } });
	expect(received().slice(1)).toEqual([
		{ type: 'go', sceneId: 'hall', view: { yaw: 90 } },
		{ type: 'look', view: { yaw: 10 } },
	]);
});
