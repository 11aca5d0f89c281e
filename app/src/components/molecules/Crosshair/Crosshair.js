import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import { styles } from './styles';

// Open corners, so that a hotspot placed in the middle shows whole.
const SHAPE = 'M4 16V4h12M48 4h12v12M60 48v12H48M16 60H4V48M29 32h6M32 29v6';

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
