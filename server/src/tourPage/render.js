import { placeOf } from '@tours/viewer/pages/address';
import { dataScript, escapeHtml, pageShell } from '@tours/viewer/pages/shell';
import { CARD, POSTER, SEED } from '@tours/viewer/sources/cutLayout';
import { cutUrl, viewAt } from '@tours/viewer/sources/cutSource';
import { panelsIn } from '@tours/viewer/sources/panels';
import { builtViewer } from './assets.js';
import { contactBar } from './contact.js';

const MOST_NEARBY = 12;

/** The screens that show a panel, as a media query. */
function shapesShowing({ shapes: [narrowest, widest] }) {
	const ratio = value => `${Math.round(1000 * value)}/1000`;
	const limits = [
		narrowest && `(min-aspect-ratio:${ratio(narrowest)})`,
		widest < Infinity && `(max-aspect-ratio:${ratio(widest)})`,
	];
	return limits.filter(Boolean).join(' and ') || 'all';
}

/** Starts the panels that this screen shows before any script runs. */
const preloads = (base, view) =>
	panelsIn(view)
		.map(
			panel =>
				`<link rel="preload" as="image" fetchpriority="high" media="${shapesShowing(panel)}" ` +
				`href="${escapeHtml(cutUrl(base, view.cut, panel.name))}">`,
		)
		.join('');

function linkCard(tour, base, pageUrl) {
	const count = tour.scenes.length;
	const summary = `360° tour of ${count} ${count === 1 ? 'room' : 'rooms'}`;
	const properties = {
		'og:type': 'website',
		'og:title': tour.title,
		'og:description': [summary, tour.address].filter(Boolean).join(' · '),
		'og:image': new URL(cutUrl(base, tour.card, CARD.name), pageUrl).href,
		'og:image:width': CARD.width,
		'og:image:height': CARD.height,
	};
	return Object.entries(properties)
		.map(
			([name, value]) =>
				`<meta property="${name}" content="${escapeHtml(value)}">`,
		)
		.concat('<meta name="twitter:card" content="summary_large_image">')
		.join('');
}

/** Only some rooms, so that the first reply is as small for 200 as for 2. */
const partOf = (tour, scenes) => ({
	...tour,
	isPartial: true,
	floors: tour.floors.filter(({ id }) =>
		scenes.some(scene => scene.floorId === id),
	),
	scenes,
});

/** A room without its labels, and with no doors but those to `cameFrom`. */
const unmarked = (scene, cameFrom) => ({
	...scene,
	isPartial: true,
	hotspots: scene.hotspots.filter(each => each.targetSceneId === cameFrom?.id),
	labels: [],
});

/** A room and those next door, so that its doors work before tour.json has come. */
function nearby(tour, scene) {
	const targets = new Set(scene.hotspots.map(each => each.targetSceneId));
	const neighbours = tour.scenes
		.filter(each => each !== scene && targets.has(each.id))
		.slice(0, MOST_NEARBY)
		.map(each => unmarked(each, scene));
	return partOf(tour, [scene, ...neighbours]);
}

/**
 * The page of a tour from `planPublication`, opened at the room and view that
 * `query` names. With `agent` it is the branded page.
 */
export async function renderTourPage({
	tour,
	base,
	pageUrl,
	agent,
	query = {},
	readPicture,
}) {
	const { style, script, controlsScript, csp } = await builtViewer();
	const place = placeOf(query);
	const sceneOf = id => tour.scenes.find(scene => scene.id === id);
	const linked = sceneOf(place.sceneId || tour.startSceneId);
	const scene = linked ?? sceneOf(tour.startSceneId);
	const { yaw = scene.initialYaw, pitch, fov } = linked ? place.view : {};
	const cutView = !fov && viewAt(scene, { yaw, pitch });

	const base64Of = async (cutId, { name }) =>
		(await readPicture(cutId, name)).toString('base64');
	const [seed, poster] = await Promise.all([
		base64Of(scene.cut, SEED),
		cutView && base64Of(cutView.cut, POSTER),
	]);
	const opening = {
		base,
		tour: partOf(tour, [unmarked(scene)]),
		view: { yaw, pitch, fov },
	};

	const html = pageShell({
		title: tour.title,
		head:
			(cutView ? preloads(base, cutView) : '') +
			'<meta name="robots" content="noindex,nofollow">' +
			linkCard(tour, base, pageUrl),
		style,
		poster: poster
			? `<img class="poster" alt="" src="data:image/webp;base64,${poster}">`
			: '',
		footer: agent ? contactBar(agent) : '',
		scripts:
			dataScript('opening', opening) +
			`<script>${script}</script>` +
			dataScript('seed', seed) +
			dataScript('nearby', nearby(tour, scene)) +
			`<script>${controlsScript}</script>`,
	});
	return { html, csp };
}
