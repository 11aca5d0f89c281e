const MAX_WORDS_LENGTH = 40;

/**
 * Any text as a safe part of a file name: lower-case words and hyphens.
 * Latin accents go, since upload forms choke on them; other scripts stay.
 */
export function fileNamePart(text, fallback) {
	const words = (text ?? '')
		.toLowerCase()
		.normalize('NFKD')
		.replace(/([a-z])[\u0300-\u036f]+/g, '$1')
		.normalize('NFC')
		.replace(/['’]/g, '')
		.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
	const part = [...(words ?? []).join('-')].slice(0, MAX_WORDS_LENGTH).join('');
	return part.replace(/-$/, '') || fallback;
}

/** `01-front`, `02-kitchen`, ...: names that sort in the items' order. */
export function numberedNames(items) {
	const digits = Math.max(2, String(items.length).length);
	return items.map(({ room, caption, type }, index) => {
		const number = String(index + 1).padStart(digits, '0');
		return `${number}-${fileNamePart(room, fileNamePart(caption, type))}`;
	});
}
