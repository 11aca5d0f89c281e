import { act, renderHook } from '@testing-library/react-native';
import { useShownSuggestion } from './useShownSuggestion';

test('the suggestion on screen changes only when it is answered, undone or skipped', () => {
	const { result, rerender } = renderHook(
		ids =>
			useShownSuggestion(
				[...ids].map(id => ({ id })),
				'b',
			),
		{ initialProps: 'abcd' },
	);
	const shownAmong = ids => {
		rerender(ids);
		return result.current.suggestion?.id;
	};
	expect(shownAmong('bcd')).toBe('b');
	expect(shownAmong('cd')).toBe('c');
	expect(shownAmong('ecd')).toBe('c');
	expect(shownAmong('ecdb')).toBe('b');
	act(() => result.current.next());
	expect(shownAmong('ecdb')).toBe('e');
	expect(shownAmong('')).toBeUndefined();
});
