import i18next from 'i18next';
import { ask, choose, notify, notifyError } from '@/services/dialogs';

export const t = i18next.getFixedT(null, 'builder');

/** Saves an edit and gives its records, or shows why not and gives null. */
export async function attempt(tour, edit, args) {
	try {
		return await tour.apply(edit, args);
	} catch (error) {
		notifyError(error);
		return null;
	}
}

/** Says what the latest edit did, with an Undo for that very edit. */
export function announce(tour, text) {
	const step = tour.lastStep;
	const onPress = () => tour.undo(step).catch(notifyError);
	notify(text, { action: step && { title: t('undo'), onPress } });
}

/** Saves while the question is open, so a refusal keeps what was typed. */
export const askAndApply = (tour, question, edit, argsFor) =>
	ask({
		label: t('name'),
		...question,
		check: text => tour.apply(edit, argsFor(text)),
	});

/** Shows `{title, detail?, icon?, danger?, run}` items, skipping falsy ones. */
export async function menu(title, items) {
	const options = items
		.filter(Boolean)
		.map(({ run, ...option }) => ({ ...option, value: run }));
	const run = await choose({ title, options });
	await run?.();
}
