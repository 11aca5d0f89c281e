import { Pressable } from 'react-native';

/** A button-like area that dims while it is pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
	return (
		<Pressable
			role={role}
			disabled={disabled}
			style={({ pressed }) => [
				style,
				pressed && { opacity: 0.6 },
				disabled && { opacity: 0.4 },
			]}
			{...props}
		/>
	);
}
