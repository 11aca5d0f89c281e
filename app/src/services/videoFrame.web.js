/** What a `<video>` shows now, as a JPEG blob within `maxSide`. */
export function frameOf(video, maxSide, quality) {
	const { videoWidth: width, videoHeight: height } = video;
	const scale = Math.min(1, maxSide / Math.max(width, height));
	const canvas = new OffscreenCanvas(
		Math.round(width * scale),
		Math.round(height * scale),
	);
	canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
	return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
