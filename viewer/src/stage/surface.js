import { createPainter } from './painter.js';
import { createTextures } from './textures.js';

const REBUILD_MS = 300;
// Arriving tiles are painted in batches, which leaves time to decode the rest.
const GATHER_MS = 400;
// Pixels a point while only a small whole picture is at hand; more would add nothing.
const ROUGH_RATIO = 0.5;

/**
 * The canvas, its one WebGL context and its textures. A browser need not give
 * a lost context back, so a new canvas takes its place.
 */
export function createSurface(element, onChange) {
	let canvas, painter, textures, painted;

	function build() {
		const fresh = document.createElement('canvas');
		painter = createPainter(fresh);
		if (!painter) return false;
		canvas?.remove();
		canvas = fresh;
		painted = null;
		textures = createTextures(painter, onChange);
		canvas.addEventListener('webglcontextlost', () => {
			textures.clear();
			painter = null;
			rebuildSoon();
		});
		return true;
	}

	// The animation frame keeps a hidden page from fighting for a context.
	const rebuildSoon = () =>
		setTimeout(
			() => requestAnimationFrame(() => (build() ? onChange() : rebuildSoon())),
			REBUILD_MS,
		);

	if (!build()) return null;
	return {
		get textures() {
			return painter && textures;
		},

		/** Paints `{camera, patches, opacity}` layers, unless nothing changed. */
		show(layers, { width, height, ratio }, isMoreComing) {
			const resident = layers.map(({ patches }) => patches.filter(textures.of));
			const isRough = resident
				.flat()
				.every(patch => patch.isWhole || patch.isDecal);
			const size = [width, height].map(side =>
				Math.ceil(side * (isRough ? ROUGH_RATIO : ratio)),
			);
			const pose = JSON.stringify([
				width,
				height,
				layers.map(({ camera, opacity }) => [
					camera.view,
					camera.tilt,
					opacity,
				]),
			]);
			const content = JSON.stringify([
				size,
				resident.map(patches =>
					patches.map(({ key, centre }) => [key, centre]),
				),
			]);
			const time = performance.now();
			if (pose === painted?.pose) {
				const canWait = isMoreComing && time - painted.time < GATHER_MS;
				if (canWait || content === painted.content) return;
			}
			painted = { pose, content, time };
			if (canvas.width !== size[0] || canvas.height !== size[1]) {
				[canvas.width, canvas.height] = size;
			}
			painter.clear();
			layers.forEach(({ camera, opacity }, index) =>
				painter.paint(
					camera,
					resident[index].map(patch => [patch, textures.of(patch)]),
					opacity,
				),
			);
			if (!canvas.isConnected) element.prepend(canvas);
		},
	};
}
