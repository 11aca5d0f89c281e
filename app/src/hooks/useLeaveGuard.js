import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/services/dialogs';

/** Asks before typed text is lost. Call the result to leave with no question. */
export function useLeaveGuard(hasUnsavedText) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isReleased = useRef(false);

	usePreventRemove(hasUnsavedText, async ({ data }) => {
		const mayLeave =
			isReleased.current ||
			(await confirm({
				title: t('unsaved.title'),
				text: t('unsaved.text'),
				confirmTitle: t('discard'),
				cancelTitle: t('unsaved.stay'),
				danger: true,
			}));
		if (mayLeave) navigation.dispatch(data.action);
	});

	return () => {
		isReleased.current = true;
	};
}
