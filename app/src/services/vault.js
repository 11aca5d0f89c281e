import {
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
	getItem,
	setItem,
} from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

const ID = 'vault';
const KEY_NAME = 'vault-key';
const keyOptions = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function readOrMakeKey() {
	const stored = getItem(KEY_NAME, keyOptions);
	if (stored) return stored;
	// Without its key, an old file can only mean "signed out".
	deleteMMKV(ID);
	// 24 bytes are 32 characters, the most that MMKV takes for AES-256.
	const bytes = crypto.getRandomValues(new Uint8Array(24));
	const key = btoa(String.fromCharCode(...bytes));
	setItem(KEY_NAME, key, keyOptions);
	return key;
}

/** Encrypted MMKV, with its key in the keychain or keystore. */
export const openVault = () =>
	createMMKV({
		id: ID,
		encryptionKey: readOrMakeKey(),
		encryptionType: 'AES-256',
	});
