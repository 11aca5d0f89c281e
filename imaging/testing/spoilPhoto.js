import { rotate, rotation, toAngles, toVector } from '@tours/core/sphere';

/** An RGBA panorama as a camera with this `tilt` takes it, with each value put through `dim`. */
export function spoilPhoto({ data: level, width, height }, tilt, dim) {
	const data = new Uint8ClampedArray(level.length).fill(255);
	const turn = rotation(tilt);
	for (let i = 0; i < width * height; i++) {
		const ray = toVector({
			yaw: (((i % width) + 0.5) / width - 0.5) * 360,
			pitch: (0.5 - (Math.floor(i / width) + 0.5) / height) * 180,
		});
		const { yaw, pitch } = toAngles(rotate(turn, ray));
		const from =
			Math.floor((0.5 - pitch / 180) * height) * width +
			Math.floor((yaw / 360 + 0.5) * width);
		for (let c = 0; c < 3; c++) data[4 * i + c] = dim(level[4 * from + c]);
	}
	return { data, width, height };
}
