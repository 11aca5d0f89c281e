const keyBytes = { 'AES-128': 16, 'AES-256': 32 };

/** The stored files, by id: `{encryptionKey, values}`. */
export const mmkvFiles = new Map();

export function createMMKV({ id, encryptionKey, encryptionType = 'AES-128' }) {
	if (Buffer.byteLength(encryptionKey ?? '') > keyBytes[encryptionType]) {
		throw new Error('Failed to create MMKV instance! The key is too long.');
	}
	// A file opened with another key reads as empty.
	if (!mmkvFiles.has(id) || mmkvFiles.get(id).encryptionKey !== encryptionKey) {
		mmkvFiles.set(id, { encryptionKey, values: new Map() });
	}
	const { values } = mmkvFiles.get(id);
	return {
		getString: key => values.get(key),
		set: (key, value) => void values.set(key, value),
		remove: key => values.delete(key),
	};
}

export const deleteMMKV = id => mmkvFiles.delete(id);
