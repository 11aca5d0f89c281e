import { RuleError } from '@tours/core/RuleError';

// Long enough for a page that is being reloaded to let go.
const PATIENCE_MS = 5000;

let isHeld = false;

/** Only one tab can open the database, so a second is told why it cannot. */
export const claimSoleInstance = () =>
	new Promise((resolve, reject) => {
		if (isHeld) return resolve();
		const holdForEver = () => {
			isHeld = true;
			resolve();
			return new Promise(() => {});
		};
		const options = { signal: AbortSignal.timeout(PATIENCE_MS) };
		navigator.locks
			.request('tour-creator', options, holdForEver)
			.catch(() => reject(new RuleError('second_tab', 'Open in another tab.')));
	});
