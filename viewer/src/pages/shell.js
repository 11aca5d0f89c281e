const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeHtml = text =>
	String(text).replace(/[&<>"]/g, character => ENTITIES[character]);

/** JSON that is safe inside a script element. */
export const scriptJson = value =>
	JSON.stringify(value).replace(/</g, '\\u003c');

/** The document that all three pages share. Only `title` is escaped here. */
export const pageShell = ({
	title,
	head = '',
	style,
	poster = '',
	footer = '',
	scripts,
}) =>
	`<!doctype html><html lang="en"><meta charset="utf-8">` +
	`<meta name="viewport" content="width=device-width,initial-scale=1">` +
	`${head}<title>${escapeHtml(title)}</title><link rel="icon" href="data:,">` +
	`<style>${style}</style>` +
	`<main><div class="stage" role="group" aria-label="360° view" tabindex="0">${poster}</div></main>` +
	`${footer}${scripts}</html>`;
