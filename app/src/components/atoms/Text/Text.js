import { Text as NativeText } from 'react-native';
import { colors, type } from '@/theme';

/** `variant` is a key of the theme's `type`; `color` is a key or a colour. */
export function Text({ variant = 'body', color = 'ink', style, ...props }) {
	return (
		<NativeText
			// Capitals are wide already: past this, single words overflow a phone.
			maxFontSizeMultiplier={type[variant].textTransform ? 1.4 : 2}
			style={[type[variant], { color: colors[color] ?? color }, style]}
			{...props}
		/>
	);
}
