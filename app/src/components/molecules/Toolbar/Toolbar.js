import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { tones } from '@/theme';
import { styles } from './styles';

/** A row of compact buttons, each `{title, icon, tone?, onPress}`. */
export function Toolbar({ tools }) {
	return (
		<View style={styles.bar}>
			{tools.map(({ title, icon, tone = 'plain', ...props }) => (
				<Touchable
					key={title}
					aria-label={title}
					style={[
						styles.tool,
						{ backgroundColor: tones[tone].fill },
						title.includes(' ') && styles.wrapping,
					]}
					{...props}
				>
					<Icon as={icon} color={tones[tone].text} size={20} />
					<Text
						variant="tag"
						color={tones[tone].text}
						maxFontSizeMultiplier={1.15}
						style={styles.title}
					>
						{title}
					</Text>
				</Touchable>
			))}
		</View>
	);
}
