import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen whose scene or floor was deleted, here or elsewhere. */
export function useLeaveWith(record) {
	const navigation = useNavigation();
	const mustLeave = useIsFocused() && !record;
	useEffect(() => {
		if (mustLeave) navigation.goBack();
	}, [mustLeave, navigation]);
}
