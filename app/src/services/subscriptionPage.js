import { Linking, Platform } from 'react-native';

const address = Platform.select({
	android: 'https://play.google.com/store/account/subscriptions',
	default: 'https://apps.apple.com/account/subscriptions',
});

export const openSubscriptionPage = () => Linking.openURL(address);
