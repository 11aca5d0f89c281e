const SVG = 'http://www.w3.org/2000/svg';

function fill(element, attributes, children) {
	for (const [name, value] of Object.entries(attributes)) {
		if (name.startsWith('on')) element.addEventListener(name.slice(2), value);
		else if (value != null) element.setAttribute(name, value);
	}
	// Strings become text nodes, so users' text is never read as markup.
	element.append(...children.filter(Boolean));
	return element;
}

export const html = (tag, attributes = {}, ...children) =>
	fill(document.createElement(tag), attributes, children);

export const svg = (tag, attributes = {}, ...children) =>
	fill(document.createElementNS(SVG, tag), attributes, children);

const ICONS = {
	walk: 'M12 20V5M5 12l7-7 7 7',
	up: 'M3 21h6v-5h6v-5h6M4 11l7-7M5 4h6v6',
	down: 'M3 11h6v5h6v5h6M13 3l7 7M20 4v6h-6',
	label: 'M12 11v8M12 5v2',
	rooms: 'M4 6h16M4 12h16M4 18h16',
	map: 'M3 4h18v16H3zM11 4v7M11 15v5M11 11h4M19 11h2',
	play: 'M7 4v16l13-8z',
	pause: 'M8 4v16M16 4v16',
	motion: 'M8 3h8v18H8zM4 9l-2 3 2 3M20 9l2 3-2 3',
	fullScreen: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
	zoomIn: 'M12 5v14M5 12h14',
	zoomOut: 'M5 12h14',
	close: 'M5 5l14 14M19 5 5 19',
	share: 'M12 15V3M7 8l5-5 5 5M4 13v8h16v-8',
};

export const icon = name =>
	svg(
		'svg',
		{ class: 'icon', viewBox: '0 0 24 24', 'aria-hidden': true },
		svg('path', { d: ICONS[name] }),
	);

export const iconButton = (name, label, onclick) =>
	html(
		'button',
		{ class: 'tool', 'aria-label': label, title: label, onclick },
		icon(name),
	);

/** A button that is on or off; `set` shows which. */
export function toggleButton(name, label, onToggle) {
	const isOn = () => button.getAttribute('aria-pressed') === 'true';
	const button = iconButton(name, label, () => onToggle(!isOn()));
	const set = value => button.setAttribute('aria-pressed', value);
	set(false);
	return { button, set };
}
