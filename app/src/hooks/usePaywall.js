import { useNavigation } from '@react-navigation/native';
import { isPro } from '@tours/core/plan';
import { notifyError } from '@/services/dialogs';
import { useWorkspace } from '@/store';

const needsPro = error => ['tour_limit', 'pro_required'].includes(error.code);

/**
 * Gives `attempt(action)`. Where the plan refuses the action, the Paywall
 * opens, and the action runs again if the user comes back with Pro.
 * Any other error is shown.
 */
export function usePaywall() {
	const navigation = useNavigation();
	const { session, records } = useWorkspace();

	const visitPaywall = reason =>
		new Promise(resolve => {
			const stopListening = navigation.addListener('focus', () => {
				stopListening();
				resolve(isPro(session.user, records.now()));
			});
			navigation.navigate('Paywall', { reason });
		});

	return async function attempt(action) {
		try {
			await action();
		} catch (error) {
			if (!needsPro(error)) notifyError(error);
			else if (await visitPaywall(error.code)) await attempt(action);
		}
	};
}
