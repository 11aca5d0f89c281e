import { createCamera, limitView, openingFov } from './camera.js';
import { createSurface } from './surface.js';
import { needed, uncovered } from './patches.js';

const STEP_MS = 200;
const STEP_ZOOM = 0.25;
const MOST_PIXELS_A_POINT = 2;
const AHEAD_AFTER_MS = 200;
const MOST_NEIGHBOURS = 6;
const TURNS = [1, 45, -45, 90, -90, 135, -135, 180];

const easeOut = time => 1 - (1 - time) ** 3;

export const prefersStillness = () =>
	matchMedia('(prefers-reduced-motion: reduce)').matches;

/**
 * Shows one scene of a tour in `element`, and draws only when something
 * changed. `source(camera, tour, hasFailed)` lists the patches that a camera
 * sees, best first.
 * Events: `tour`, `leave`, `scene`, `view`, `status`, `flat` and `frame`.
 */
export function createStage(element, source) {
	const listeners = [];
	let surface,
		scenes,
		shown,
		leaving,
		motion,
		isScheduled,
		isAheadStale,
		aheadTimer;
	let ahead = [];
	let screen = measure();

	function measure() {
		return {
			width: element.clientWidth || 1,
			height: element.clientHeight || 1,
			ratio: Math.min(devicePixelRatio, MOST_PIXELS_A_POINT),
		};
	}

	function invalidate() {
		if (!isScheduled)
			requestAnimationFrame(() => {
				isScheduled = false;
				frame();
			});
		isScheduled = true;
	}

	const cameraOf = (scene, view) => createCamera(scene, view, screen);
	const patchesOf = camera =>
		source(camera, stage.tour, surface.textures.hasFailed);
	const arrival = (scene, view) => ({
		yaw: view?.yaw ?? scene.initialYaw,
		pitch: view?.pitch ?? 0,
		fov: view?.fov ?? openingFov(screen),
	});

	/** What may be needed next: this room roughly, those next door, this in full. */
	function lookAhead() {
		const { scene, view, camera } = stage;
		const offCentre = hotspot => Math.hypot(...camera.positionOf(hotspot));
		const doors = (stage.preloadsNeighbours ? scene.hotspots : [])
			.filter(hotspot => scenes.has(hotspot.targetSceneId))
			.sort((a, b) => offCentre(a) - offCentre(b) || 0)
			.slice(0, MOST_NEIGHBOURS);
		const arrivals = doors.flatMap(({ targetSceneId, arrivalYaw: yaw }) => {
			const target = scenes.get(targetSceneId);
			return needed(patchesOf(cameraOf(target, arrival(target, { yaw }))));
		});
		const around = (navigator.connection?.saveData ? [] : TURNS).flatMap(turn =>
			needed(patchesOf(cameraOf(scene, { ...view, yaw: view.yaw + turn }))),
		);
		const once = patches => [...new Map(patches.map(p => [p.key, p])).values()];
		const whole = patchesOf(camera).filter(patch => patch.isWhole);
		return [whole, once(arrivals), once(around)];
	}

	function planAhead() {
		aheadTimer = null;
		if (!stage.scene || !surface.textures) return;
		ahead = lookAhead();
		isAheadStale = false;
		invalidate();
	}

	function leavingLayer(progress) {
		const { scene, view, isWalking } = leaving;
		const fov = view.fov * (1 - (isWalking ? STEP_ZOOM * progress : 0));
		const camera = cameraOf(scene, { ...view, fov });
		// A phone that has been turned since sees what was hidden or out of sight.
		const patches = screen === leaving.screen ? leaving.seen : leaving.patches;
		return { camera, patches, opacity: 1 };
	}

	function draw(textures, now) {
		const { camera } = stage;
		const patches = patchesOf(camera);
		const urgent = needed(patches);
		const missing = urgent.filter(patch => !textures.of(patch));
		const canShow =
			!missing.length ||
			(patches.some(patch => patch.isWhole && textures.of(patch)) &&
				!missing.some(patch => patch.isDecal));

		// The room being left stays up until the next has something to show.
		let progress = 0;
		if (leaving && canShow) {
			leaving.since ??= now;
			const fades = leaving.patches.length && !prefersStillness();
			const time = fades ? (now - leaving.since) / STEP_MS : 1;
			progress = easeOut(time);
			if (time >= 1) leaving = null;
			else invalidate();
		} else if (leaving) leaving.since = null;
		const layers = leaving?.patches.length ? [leavingLayer(progress)] : [];
		if (canShow) {
			const seen = uncovered(patches, textures.of);
			layers.push({ camera, patches: seen, opacity: leaving ? progress : 1 });
			if (!leaving) shown = { ...camera, screen, patches, seen };
		}
		const isMoreComing = !missing.every(textures.hasFailed);
		if (layers.length) surface.show(layers, screen, isMoreComing);

		if (isAheadStale && !leaving && !isMoreComing) {
			aheadTimer ??= setTimeout(planAhead, AHEAD_AFTER_MS);
		}
		const held = leaving?.patches.filter(textures.of) ?? [];
		textures.want([[...urgent, ...held], ...ahead]);

		if (!patches.length) return 'absent';
		if (!canShow && missing.some(textures.hasFailed)) return 'failed';
		if (!canShow && (leaving || !shown)) return 'waiting';
		if (leaving) return 'stepping';
		if (!missing.length) return 'sharp';
		return isMoreComing ? 'soft' : 'patchy';
	}

	function update(now) {
		if (stage.isFlat) return 'flat';
		if (!surface) return shown && !leaving ? 'soft' : 'waiting';
		return surface.textures ? draw(surface.textures, now) : 'waiting';
	}

	function frame() {
		if (!stage.scene) return;
		const now = performance.now();
		if (motion?.(now)) invalidate();
		else motion = null;
		const status = update(now);
		if (status !== element.dataset.status) {
			element.dataset.status = status;
			stage.emit('status', status);
		}
		stage.emit('frame');
	}

	function setView(view) {
		stage.view = limitView(view, screen, stage.scene);
		stage.camera = cameraOf(stage.scene, stage.view);
		isAheadStale = true;
		invalidate();
	}

	const stage = {
		element,
		invalidate,
		isFlat: false,
		preloadsNeighbours: true,
		sceneOf: id => scenes.get(id),
		on: (name, listener) => listeners.push([name, listener]),
		emit(name, detail) {
			for (const [wanted, listener] of listeners) {
				if (wanted === name) listener(detail);
			}
		},

		/** Starts WebGL, which takes a while. Without it, the stage `isFlat`. */
		start() {
			surface = createSurface(element, invalidate);
			stage.isFlat = !surface;
			if (stage.isFlat) stage.emit('flat');
			frame();
		},

		/** Says that the page shows this view by other means until the stage can. */
		standIn() {
			shown = { ...stage.camera, patches: [] };
		},

		/** Keeps the scene and the view, if the new tour still has that scene. */
		setTour(tour) {
			stage.tour = tour;
			scenes = new Map(tour.scenes.map(scene => [scene.id, scene]));
			stage.scene = scenes.get(stage.scene?.id);
			if (!stage.scene) return;
			setView(stage.view);
			stage.emit('tour');
		},

		/** No scene means the start scene. So does an unknown one, less its view. */
		go(sceneId, view, isWalking) {
			const scene = scenes.get(sceneId) ?? scenes.get(stage.tour.startSceneId);
			if (!scene) return;
			if (stage.scene) stage.emit('leave');
			if (shown && scene.id !== stage.scene?.id) {
				leaving = { ...shown, isWalking, since: performance.now() };
			}
			motion = null;
			ahead = [];
			stage.scene = scene;
			setView(arrival(scene, sceneId && sceneId !== scene.id ? null : view));
			stage.emit('scene');
			stage.emit('view');
		},

		look(change) {
			if (!stage.scene) return;
			setView({ ...stage.view, ...change });
			stage.emit('view');
		},

		/** Runs `step(now)` each frame while it returns true; null stops it. */
		move(step) {
			motion = step;
			invalidate();
		},
	};

	new ResizeObserver(() => {
		// A screen under another has no size, and must keep its view.
		if (!element.clientHeight) return;
		const before = JSON.stringify(screen);
		screen = measure();
		if (JSON.stringify(screen) === before) return;
		stage.look(stage.camera?.isOpening ? { fov: openingFov(screen) } : {});
	}).observe(element);
	return stage;
}
