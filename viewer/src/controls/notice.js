import { html } from './dom.js';
import { words } from './words.js';

const SHOWN_MS = 5000;
const PATIENCE_MS = 400;

/** Says why a picture or a door is missing, and returns a function for other news. */
export function addNotice(stage) {
	const notice = html('p', { class: 'notice', role: 'status' });
	let timer;
	const showLater = (text, ms) => {
		clearTimeout(timer);
		timer = setTimeout(() => (notice.textContent = text), ms);
	};

	let hasNews = false;
	function showStatus() {
		const { status } = stage.element.dataset;
		const isPartial = stage.scene?.isPartial;
		const text = words.status[status] ?? (isPartial ? words.partial : '');
		if (hasNews && !text) return;
		hasNews = false;
		showLater(text, status === 'waiting' || isPartial ? PATIENCE_MS : 0);
	}
	for (const event of ['status', 'scene', 'tour']) stage.on(event, showStatus);
	showStatus();
	stage.element.after(notice);

	return text => {
		hasNews = true;
		notice.textContent = text;
		showLater('', SHOWN_MS);
	};
}
