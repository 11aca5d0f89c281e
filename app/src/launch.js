import { Bitter_900Black } from '@expo-google-fonts/bitter/900Black';
import { loadAsync } from 'expo-font';
import { prepareFiles } from '@/services/files';
import { watchNetwork } from '@/services/network';
import { claimSoleInstance } from '@/services/soleInstance';
import { AccountStore } from '@/store/AccountStore';

/** Everything that must be ready before the first screen. */
export async function launch() {
	const fonts = loadAsync({ Bitter_900Black });
	await claimSoleInstance();
	await prepareFiles();
	watchNetwork();
	const account = new AccountStore();
	await Promise.all([account.restore(), fonts]);
	return account;
}
