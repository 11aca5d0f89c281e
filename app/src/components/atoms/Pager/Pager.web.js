import { Children, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({ fill: { flex: 1 } });

const track = {
	display: 'flex',
	flex: '1 1 auto',
	minHeight: 0,
	overflowY: 'hidden',
	overscrollBehaviorX: 'contain',
	scrollSnapType: 'x mandatory',
	scrollbarWidth: 'none',
};

const sheet = {
	display: 'flex',
	flexDirection: 'column',
	flex: '0 0 100%',
	minWidth: 0,
	scrollSnapAlign: 'start',
	scrollSnapStop: 'always',
};

export function Pager({
	page,
	onPageChange,
	scrollEnabled = true,
	style,
	children,
}) {
	const scroller = useRef(null);
	const [width, setWidth] = useState(0);
	const pages = Children.toArray(children);

	useLayoutEffect(() => {
		scroller.current.scrollLeft = page * scroller.current.clientWidth;
	}, [page, width, pages.length]);

	const settle = ({ currentTarget: { scrollLeft, clientWidth } }) => {
		const position = Math.round(scrollLeft / clientWidth);
		const atRest = Math.abs(scrollLeft - position * clientWidth) < 2;
		if (atRest && position !== page) onPageChange?.(position);
	};

	return (
		<View
			style={style ?? styles.fill}
			onLayout={event => setWidth(event.nativeEvent.layout.width)}
		>
			<div
				ref={scroller}
				style={{ ...track, overflowX: scrollEnabled ? 'auto' : 'hidden' }}
				onScroll={settle}
			>
				{pages.map((child, index) => (
					<div
						key={child.key}
						style={sheet}
						inert={index !== page}
						aria-hidden={index !== page}
					>
						{child}
					</div>
				))}
			</div>
		</View>
	);
}
