import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import { styles } from './styles';

const SHAPE = 'M32 4v16M32 44v16M4 32h16M44 32h16M32 31v2';

/** White on ink, so that it shows against any room. */
export function Crosshair() {
	return (
		<View aria-hidden style={styles.crosshair}>
			<Svg width={64} height={64} strokeLinecap="square">
				<Path d={SHAPE} stroke={colors.ink} strokeWidth={6} />
				<Path d={SHAPE} stroke={colors.ground} strokeWidth={2.5} />
			</Svg>
		</View>
	);
}
