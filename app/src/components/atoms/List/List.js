import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// A measurement can arrive after its row has gone, and FlashList then throws.
function Cell({ index, onLayout, ...props }) {
	const current = useRef(null);
	useLayoutEffect(() => {
		current.current = onLayout;
		return () => {
			current.current = null;
		};
	}, [onLayout]);
	return <View {...props} onLayout={event => current.current?.(event)} />;
}

/** A FlashList whose data may shrink at any moment. */
export const List = props => (
	<FlashList CellRendererComponent={Cell} {...props} />
);
