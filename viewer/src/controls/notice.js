import { html } from './dom.js';
import { words } from './words.js';

const SHOWN_MS = 5000;
const PATIENCE_MS = 400;

/** Says why a picture or a door is missing, and returns a function for other news. */
export function addNotice(stage) {
	const notice = html('p', { class: 'notice', role: 'status' });
	let timer;
	function show(text) {
		notice.textContent = text;
		notice.classList.toggle('aside', text === words.partial);
	}
	function showLater(text, ms) {
		clearTimeout(timer);
		timer = setTimeout(() => show(text), ms);
	}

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
		show(text);
		showLater('', SHOWN_MS);
	};
}
