// What Hermes and React Native lack, for uuid, i18next and ky.
import 'react-native-get-random-values';
import 'intl-pluralrules';

AbortSignal.prototype.throwIfAborted ??= function throwIfAborted() {
	if (this.aborted) throw this.reason ?? new Error('Aborted');
};
