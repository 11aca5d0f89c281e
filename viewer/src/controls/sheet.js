import { html, iconButton } from './dom.js';
import { words } from './words.js';

/** A modal panel. The browser moves the focus in and back, and hears Escape. */
export function openSheet(stage, title, ...contents) {
	const close = () => sheet.close();
	const sheet = html(
		'dialog',
		{
			class: 'sheet',
			'aria-label': title,
			onclose: () => sheet.remove(),
			onclick: ({ target }) => target === sheet && close(),
		},
		html(
			'div',
			{ class: 'sheet-head' },
			html('h2', {}, title),
			iconButton('close', words.close, close),
		),
		html('div', { class: 'sheet-body' }, ...contents),
	);
	stage.emit('grab');
	stage.element.after(sheet);
	sheet.showModal();
	return close;
}
