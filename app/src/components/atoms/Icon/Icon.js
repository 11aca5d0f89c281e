import { colors, sizes } from '@/theme';

export function Icon({ as: Shape, color = 'ink', size = sizes.icon }) {
	return (
		<Shape
			aria-hidden
			color={colors[color] ?? color}
			size={size}
			strokeWidth={2.5}
			strokeLinecap="square"
			strokeLinejoin="miter"
			style={{ flexShrink: 0 }}
		/>
	);
}
