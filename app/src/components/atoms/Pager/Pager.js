import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Pages side by side. `onPageChange` fires for swipes, not for a new `page`. */
export function Pager({
	page,
	onPageChange,
	scrollEnabled = true,
	style,
	children,
}) {
	const pager = useRef(null);
	const shown = useRef(page);
	const [initialPage] = useState(page);

	useEffect(() => {
		if (page === shown.current) return;
		shown.current = page;
		pager.current.setPageWithoutAnimation(page);
	}, [page]);

	const settle = ({ nativeEvent: { position } }) => {
		if (position === shown.current) return;
		shown.current = position;
		onPageChange?.(position);
	};

	return (
		<PagerView
			ref={pager}
			initialPage={initialPage}
			scrollEnabled={scrollEnabled}
			style={style ?? styles.fill}
			onPageSelected={settle}
		>
			{Children.toArray(children).map((child, index) => (
				<View key={child.key} collapsable={false} aria-hidden={index !== page}>
					{child}
				</View>
			))}
		</PagerView>
	);
}
