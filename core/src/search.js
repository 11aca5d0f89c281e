// Letters whose stroke or ligature Unicode does not take apart.
const plainLetters = {
	ß: 'ss',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	æ: 'ae',
	œ: 'oe',
	ı: 'i',
};

const fold = text =>
	text
		.toLowerCase()
		.normalize('NFKD')
		.replace(/[\u0300-\u036f'’]/g, '')
		.replace(/[ßøłđæœı]/g, letter => plainLetters[letter]);

export const searchTextOf = ({ name, address }) =>
	fold(`${name} ${address ?? ''}`);

/** True for a search text with every word of the query, in any order. */
export function matcherFor(query) {
	const words = fold(query).split(/[\s,]+/);
	return text => words.every(word => text.includes(word));
}
