class Markup {
	constructor(text) {
		this.text = text;
	}
}

function render(value) {
	if (value instanceof Markup) return value.text;
	if (Array.isArray(value)) return value.map(render).join('');
	return String(value || '').replace(
		/[&<>"']/g,
		character => `&#${character.charCodeAt(0)};`,
	);
}

/** A template whose values are escaped, unless they are templates too. */
export const markup = (parts, ...values) =>
	new Markup(String.raw({ raw: parts }, ...values.map(render)));

export const trusted = text => new Markup(text);
