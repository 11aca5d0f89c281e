import i18next from 'i18next';
import { observable, runInAction } from 'mobx';
import Toast from 'react-native-toast-message';

/** Questions waiting for an answer; DialogHost shows the first. */
export const dialogQueue = observable.array([], { deep: false });

let lastId = 0;

const open = dialog =>
	new Promise(resolve => {
		lastId += 1;
		runInAction(() => dialogQueue.push({ ...dialog, id: lastId, resolve }));
	});

/** `{title, text, confirmTitle, cancelTitle?, danger?}` gives true or false. */
export const confirm = async dialog =>
	Boolean(await open({ ...dialog, kind: 'confirm' }));

/**
 * `{title, label, value?, confirmTitle?, check?}` gives the text, or null.
 * `check(text)` may throw a RuleError, which is shown beside the field.
 */
export const ask = dialog => open({ ...dialog, kind: 'ask' });

/**
 * `{title, text?, options: [{value, title, detail?, icon?, danger?}]}` gives
 * the chosen value, or null.
 */
export const choose = dialog => open({ ...dialog, kind: 'choose' });

export const dismissNotice = () => Toast.hide();

/** Withdraws every question and notice, as when their account has left. */
export function dismissDialogs() {
	const dialogs = runInAction(() => dialogQueue.clear());
	dialogs.forEach(dialog => dialog.resolve(null));
	dismissNotice();
}

export const messageOf = error =>
	i18next.t(`errors:${error.code}`, { ...error.details, defaultValue: '' }) ||
	error.message ||
	i18next.t('errors:unknown');

/** `action` is `{title, onPress}`, such as Undo. */
export function notify(text, { action, tone = 'ink' } = {}) {
	Toast.show({
		type: 'notice',
		props: { text, action, tone },
		visibilityTime: action || tone === 'danger' ? 7000 : 3000,
	});
}

export const notifyError = error =>
	notify(messageOf(error), { tone: 'danger' });
