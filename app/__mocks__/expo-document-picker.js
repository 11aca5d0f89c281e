// After src/index.ts. Tests choose with `willPick` (testing/pickers.js).
import { takeChoice } from '../testing/pickers';

export const getDocumentAsync = jest.fn(async ({ multiple = false } = {}) => {
	const assets = takeChoice().slice(0, multiple ? Infinity : 1);
	return assets.length > 0
		? { canceled: false, assets }
		: { canceled: true, assets: null };
});
