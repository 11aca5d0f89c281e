const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escapeHtml = text =>
	String(text).replace(/[&<>"]/g, character => ENTITIES[character]);

/** A script element that holds `value` as JSON, which no text can break out of. */
export const dataScript = (id, value) =>
	`<script type="application/json" id="${id}">` +
	`${JSON.stringify(value).replace(/</g, '\\u003c')}</script>`;

export const readData = id => JSON.parse(document.getElementById(id).text);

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
	// Nothing is painted before the body begins, so the first frame has the poster.
	`${poster}<main><div class="stage" role="group" aria-label="360° view" tabindex="0"></div></main>` +
	`${footer}${scripts}</html>`;
