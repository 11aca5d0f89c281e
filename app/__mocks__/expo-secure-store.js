export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keyStore = new Map();

export const getItem = name => keyStore.get(name) ?? null;

export function setItem(name, value) {
	if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key for SecureStore.');
	keyStore.set(name, value);
}
