import { planTargets } from '@tours/core/phoneCapture';
import { errorOfStitch } from '@tours/imaging/testing/captureRoom';
import { button, createTour, field, heading } from './support/flows.js';
import { simulatePhone } from './support/handheld.js';
import { expect, test } from './support/test.js';

test('a guided capture survives a restart, and becomes a true picture of the room in the tour', async ({
	page,
	api,
	openApp,
}) => {
	const hold = await simulatePhone(page);
	// The app takes this lens for 78° until it stitches. It has 82°.
	const targets = planTargets({ width: 3, height: 4, fov: 78 });
	const count = done => page.getByText(`${done} of ${targets.length} photos`);
	async function shoot(first, end, north) {
		for (let i = first; i < end; i++) {
			await hold(targets[i], north);
			await count(i + 1).waitFor();
		}
	}
	async function openCapture() {
		await button(page, 'Add scene').click();
		await button(page, /Phone capture/).click();
		await expect(button(page, /^(Start|Continue)$/)).toBeEnabled();
	}

	await openApp();
	await createTour(page);
	await openCapture();
	await hold({ yaw: 0, pitch: 0 }, 70);
	await button(page, 'Start').click();
	await expect(page.getByText('Tilt up')).toBeVisible();
	await shoot(0, 3, 70);
	await expect(page.getByText('Turn right')).toBeVisible();

	// After a restart the sensor counts from elsewhere, and the user lines up 2° off.
	await page.reload();
	await button(page, /Elm Street/).click();
	await button(page, /0 scenes/).click();
	await openCapture();
	await expect(count(3)).toBeVisible();
	await hold({ ...targets[2], yaw: targets[2].yaw + 2 }, -120);
	await button(page, 'Continue').click();
	await expect(page.getByText('Turn right')).toBeVisible();
	await shoot(3, targets.length, -120);

	await button(page, 'Cancel').click();
	await expect(heading(page, 'Ready to stitch')).toBeVisible();
	await button(page, 'Stitch').click();
	await field(page, 'Name').fill('Study', { timeout: 180_000 });
	await button(page, 'Save').click();
	await expect(button(page, 'Add scene')).toBeVisible();

	const backedUp = async () =>
		(await api.ok('GET', '/sync')).records.find(
			({ type, record }) => type === 'scene' && record.remoteKey,
		)?.record;
	await expect.poll(backedUp).toMatchObject({
		name: 'Study',
		source: 'phone',
		widthPx: 4096,
		heightPx: 2048,
	});
	const image = await api.ok('GET', `/scenes/${(await backedUp()).id}/image`);
	expect(await errorOfStitch(image)).toBeLessThan(3);
});
