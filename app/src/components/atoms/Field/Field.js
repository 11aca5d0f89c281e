import { TextInput, View } from 'react-native';
import { colors } from '@/theme';
import { Text } from '../Text/Text';
import { styles } from './styles';

/** A labelled text input, with its error or hint beneath it. */
export function Field({ label, hideLabel, error, hint, style, ...props }) {
	return (
		<View style={[styles.field, style]}>
			{!hideLabel && (
				<Text variant="tag" aria-hidden>
					{label}
				</Text>
			)}
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				placeholderTextColor={colors.secondary}
				maxFontSizeMultiplier={2}
				style={[
					styles.input,
					props.multiline && styles.tall,
					error && styles.invalid,
				]}
				{...props}
			/>
			{Boolean(error || hint) && (
				<Text
					variant="small"
					color={error ? 'danger' : 'secondary'}
					role={error ? 'alert' : undefined}
				>
					{error || hint}
				</Text>
			)}
		</View>
	);
}
