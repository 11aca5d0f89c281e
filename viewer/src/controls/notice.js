import { html } from './dom.js';
import { words } from './words.js';

const SHOWN_MS = 5000;
const PATIENCE_MS = 400;

/** Says why there is no picture, and returns a function for other news. */
export function addNotice(stage) {
	const notice = html('p', { class: 'notice', role: 'status' });
	let timer;
	const showLater = (text, ms) => {
		clearTimeout(timer);
		timer = setTimeout(() => (notice.textContent = text), ms);
	};

	let hasNews = false;
	function showStatus(status) {
		const text = words.status[status] ?? '';
		if (hasNews && !text) return;
		hasNews = false;
		showLater(text, status === 'waiting' ? PATIENCE_MS : 0);
	}
	stage.on('status', showStatus);
	showStatus(stage.element.dataset.status);
	stage.element.after(notice);

	return text => {
		hasNews = true;
		notice.textContent = text;
		showLater('', SHOWN_MS);
	};
}
