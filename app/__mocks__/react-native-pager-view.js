// After src/PagerView.tsx. Tests swipe with
// `fireEvent(getByTestId('pager'), 'pageSelected', {nativeEvent: {position}})`.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export default function PagerView({ ref, ...props }) {
	// The native view also reports a page that it was told to show.
	const setPage = position =>
		props.onPageSelected?.({ nativeEvent: { position } });
	useImperativeHandle(ref, () => ({
		setPage,
		setPageWithoutAnimation: setPage,
	}));
	return <View testID="pager" {...props} />;
}
