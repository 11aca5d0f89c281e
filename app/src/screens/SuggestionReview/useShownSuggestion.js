import { useState } from 'react';

/**
 * The suggestion on screen, which stays there however the list changes around it.
 * Once answered, the next takes its place, until an undo brings it back.
 */
export function useShownSuggestion(suggestions, firstId) {
	const [{ trail, place }, setShown] = useState({ trail: [firstId], place: 0 });
	const ids = suggestions.map(({ id }) => id);
	const id = trail.find(seen => ids.includes(seen)) ?? ids[place] ?? ids[0];
	const index = ids.indexOf(id);
	if (id && (index !== place || !trail.includes(id))) {
		setShown({ trail: [...new Set([...trail, id])], place: index });
	}
	const next = () => setShown({ trail: [ids[index + 1] ?? ids[0]], place });
	return { suggestion: suggestions[index], index, next };
}
