const byExtension = {
	jpg: 'image/jpeg',
	jpeg: 'image/jpeg',
	png: 'image/png',
	webp: 'image/webp',
	heic: 'image/heic',
	mp4: 'video/mp4',
	mov: 'video/quicktime',
	webm: 'video/webm',
	zip: 'application/zip',
};

export const mediaTypeOf = path =>
	byExtension[path.split('.').pop().toLowerCase()] ??
	'application/octet-stream';
