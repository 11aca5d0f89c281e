import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { borders, colors, space } from '@/theme';
import { Text } from '../Text/Text';

/** `progress` runs from 0 to 1; without it the bar only shows activity. */
export function ProgressBar({ label, progress, style }) {
	const isKnown = typeof progress === 'number';
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={isKnown ? Math.round(progress * 100) : undefined}
			style={[{ gap: space.xs, alignSelf: 'stretch' }, style]}
		>
			<Text variant="small">{label}</Text>
			<Bar
				progress={progress ?? 0}
				indeterminate={!isKnown}
				animated={!isKnown}
				width={null}
				height={10}
				borderRadius={0}
				borderWidth={borders.line}
				color={colors.ink}
			/>
		</View>
	);
}
