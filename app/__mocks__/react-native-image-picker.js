// After src/platforms/native.ts. Tests choose with `willPick` (testing/pickers.js).
import { takeChoice } from '../testing/pickers';

export const launchImageLibrary = jest.fn(async ({ selectionLimit = 1 }) => {
	const assets = takeChoice()
		.slice(0, selectionLimit || Infinity)
		.map(({ uri, name, size }) => ({ uri, fileName: name, fileSize: size }));
	return assets.length > 0 ? { assets } : { didCancel: true };
});
