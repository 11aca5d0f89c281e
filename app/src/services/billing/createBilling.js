import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { appStore } from './appStore';
import { playStore } from './playStore';
import { StoreBillingService } from './StoreBillingService';

export function createBilling(session) {
	// A release bundle drops this branch, and the local version with it.
	if (__DEV__) {
		const choice = () => process.env.EXPO_PUBLIC_BILLING;
		const { LocalBillingService } = require('./LocalBillingService');
		if (choice() !== 'store') return new LocalBillingService(session, choice);
	}
	const adapt = Platform.OS === 'ios' ? appStore : playStore;
	const native = requireNativeModule('StoreBilling');
	return new StoreBillingService(session, adapt(native));
}
