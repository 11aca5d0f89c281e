// A simulated phone in a drawn room: its back camera and its motion sensor.
import { asImage } from '@tours/imaging/testing/captureRoom';
import { photographRoom } from '@tours/imaging/testing/room';

const VIEW = { width: 300, height: 400, fov: 82 };

/** A browser's `deviceorientation` angles for a phone that is not rolled. */
const orientationOf = ({ yaw, pitch }) => ({
	alpha: -yaw,
	beta: 90 + pitch,
	gamma: 0,
});

function installPhone({ width, height }) {
	const canvas = new OffscreenCanvas(width, height);
	const viewfinders = new Set();
	const lens = { kind: 'videoinput', deviceId: 'a', label: 'Back Ultra Wide' };

	navigator.mediaDevices.enumerateDevices = async () => [lens];
	navigator.mediaDevices.getUserMedia = async () => {
		const screen = document.createElement('canvas');
		Object.assign(screen, { width, height });
		const show = () => screen.getContext('2d').drawImage(canvas, 0, 0);
		viewfinders.add(show);
		return screen.captureStream();
	};
	canvas.getContext('2d').fillRect(0, 0, width, height);
	// Compositing video in software is costly, so a phone at rest sends no frames.
	let isMoving = false;
	setInterval(() => {
		const isStarting = document.querySelector('video')?.readyState < 4;
		if (isMoving || isStarting) viewfinders.forEach(show => show());
	}, 20);

	window.holdPhone = async (jpeg, angles) => {
		const picture = new Blob([Uint8Array.fromBase64(jpeg)]);
		canvas.getContext('2d').drawImage(await createImageBitmap(picture), 0, 0);
		// The sensor follows only when the viewfinder shows the new picture.
		const video = document.querySelector('video');
		isMoving = true;
		for (let frame = 0; frame < 3; frame++) {
			await new Promise(resolve => video.requestVideoFrameCallback(resolve));
		}
		isMoving = false;
		dispatchEvent(new DeviceOrientationEvent('deviceorientation', angles));
	};
}

/**
 * Call before `goto`. Gives `hold(pose, north)`, which turns the phone to a pose
 * in the room while its sensor counts yaw from `north`.
 */
export async function simulatePhone(page) {
	await page.addInitScript(installPhone, VIEW);
	return async (pose, north) => {
		const jpeg = await asImage(photographRoom({ ...VIEW, pose }))
			.jpeg({ quality: 95 })
			.toBuffer();
		await page.evaluate(
			args => window.holdPhone(...args),
			[
				jpeg.toString('base64'),
				orientationOf({ ...pose, yaw: pose.yaw - north }),
			],
		);
	};
}
