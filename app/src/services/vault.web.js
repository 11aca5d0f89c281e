import { createMMKV } from 'react-native-mmkv';

/** A browser has no key store, so this is the origin's local storage. */
export const openVault = () => createMMKV({ id: 'vault' });
