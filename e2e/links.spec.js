import { readFileSync } from 'node:fs';
import { wrapYaw } from '@tours/core/sphere';
import {
	roomNamed,
	trueHotspot,
} from '../imaging/src/links/testing/sampleHome.js';
import { panorama, seedTour } from '../server/testing/records.js';
import { button, heading, openTour } from './support/flows.js';
import { expect, test } from './support/test.js';

const rooms = ['Living room', 'Dining room', 'Kitchen', 'Hall'].map(roomNamed);

async function seedRooms(api) {
	const photos = rooms.map(({ picture }) => readFileSync(picture));
	const seeded = await seedTour(api, [...photos, await panorama('grey')]);
	for (const [i, scene] of seeded.scenes.entries()) {
		await api.put('scene', {
			...scene,
			name: rooms[i]?.name ?? 'Cellar',
			autoPin: true,
			updatedAt: null,
		});
	}
	return seeded;
}

test('a tour links itself, as far as the user agrees', async ({
	page,
	api,
	openApp,
}) => {
	const seeded = await seedRooms(api);
	const roomOf = id => rooms[seeded.scenes.findIndex(scene => scene.id === id)];
	const backedUp = async () =>
		(await api.ok('GET', '/sync')).records
			.filter(({ type, record }) => type === 'hotspot' && !record.deletedAt)
			.map(({ record }) => {
				const [from, to] = [record.sceneId, record.targetSceneId].map(roomOf);
				const off = wrapYaw(record.yaw - trueHotspot(from.id, to.id).yaw);
				return { from: from.name, to: to.name, isOnDoor: Math.abs(off) < 8 };
			});

	await openApp();
	await openTour(page, seeded);
	await button(page, /^Suggest links/).click();
	const summary = await heading(page, /doorways? found/).textContent({
		timeout: 180_000,
	});
	await expect(page.getByText(/1 link is left/)).toBeVisible();
	await expect(button(page, /Cellar.*by hand/)).toBeVisible();
	expect(await backedUp()).toEqual([]);

	const dismiss = button(page, 'Dismiss Living room – Hall');
	await dismiss.click();
	await expect(dismiss).toBeHidden();
	await button(page, 'Suggested link: Living room and Dining room').click();
	const view = page.frameLocator('iframe[name=panorama]');
	await expect(button(view, 'Suggested: Go to Dining room')).toBeInViewport();
	await page.getByRole('tab', { name: 'Dining room' }).click();
	const marker = button(view, 'Suggested: Go to Living room');
	await marker.hover();
	const { x, y, width, height } = await marker.boundingBox();
	await page.mouse.down();
	await page.mouse.move(x + width / 2 + 140, y + height / 2, { steps: 5 });
	await page.mouse.up();
	await button(page, 'Accept').click();
	await expect(page.getByRole('tab', { name: 'Kitchen' })).toBeVisible();
	await button(page, 'Back').click();

	await button(page, /^Accept (all|the link)/).click();
	await expect(heading(page, 'Nothing more to suggest')).toBeVisible();
	// Both ways of all but the dismissed one, so that none is still to come.
	await expect.poll(backedUp).toHaveLength(2 * (parseInt(summary) - 1));
	expect(await backedUp()).toContainEqual({
		from: 'Kitchen',
		to: 'Dining room',
		isOnDoor: true,
	});
	expect(await backedUp()).not.toContainEqual({
		from: 'Hall',
		to: 'Living room',
		isOnDoor: true,
	});
	expect((await backedUp()).filter(({ isOnDoor }) => !isOnDoor)).toEqual([
		{ from: 'Dining room', to: 'Living room', isOnDoor: false },
	]);
});
