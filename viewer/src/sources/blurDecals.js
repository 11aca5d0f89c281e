import { OVERVIEW, OVERVIEW_BOUNDS } from './photoSource.js';
import { decalPatch } from './tripodCover.js';

/**
 * Lays a scene's blurs over a source whose photos are still whole.
 * `blur` is imaging's module, which also burns them into what is published.
 */
export function withBlurs(source, { cut, pictureOf, blur }) {
	const decalOf = (image, region) => {
		const { yaw, pitch, radius } = region;
		const draw = (canvas, context) => {
			const overview = context.getImageData(...OVERVIEW_BOUNDS);
			const [spot] = blur.measureBlurs(overview, [region]);
			const { data, width } = blur.spotPicture(spot);
			return createImageBitmap(new ImageData(data, width), {
				premultiplyAlpha: 'premultiply',
			});
		};
		return decalPatch(
			[image, 'blur', yaw, pitch, radius].join('/'),
			{ yaw, pitch },
			blur.reachOf(region),
			() => cut(pictureOf(image).thumbnail, OVERVIEW, OVERVIEW_BOUNDS, draw),
		);
	};

	return (camera, tour) => {
		const patches = source(camera, tour);
		if (!patches.length) return patches;
		const { image, blurs = [] } = camera.scene;
		return [
			...patches.filter(patch => !patch.isDecal),
			...blur.inPaintOrder(blurs).map(region => decalOf(image, region)),
			...patches.filter(patch => patch.isDecal),
		];
	};
}
