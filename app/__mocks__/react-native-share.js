// After src/index.ts. Tests read `Share.open.mock.calls`, and set
// `shareSheet.cancels` to play a user who closes the sheet.
import { accessSync } from 'node:fs';
import { pathOfUri } from '../testing/phoneDisk';

export const shareSheet = { cancels: false };

export default {
	open: jest.fn(async ({ urls = [], failOnCancel = true }) => {
		urls.forEach(url => accessSync(pathOfUri(url)));
		if (!shareSheet.cancels) return { success: true, message: 'Mail' };
		if (failOnCancel) throw new Error('User did not share');
		return { success: false, dismissedAction: true, message: '' };
	}),
};
