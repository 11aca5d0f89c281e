import { create } from 'qrcode/lib/core/qrcode';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/theme';

// The blank border that scanners need, in modules.
const QUIET = 4;

export function QrCode({ text, label, size = 280 }) {
	const { size: count, data } = create(text).modules;
	const side = count + 2 * QUIET;
	const squares = Array.from(data, (isDark, index) =>
		isDark
			? `M${QUIET + (index % count)} ${QUIET + Math.floor(index / count)}h1v1h-1z`
			: '',
	);
	return (
		<Svg
			role="img"
			aria-label={label}
			width={size}
			height={size}
			viewBox={`0 0 ${side} ${side}`}
			style={{ alignSelf: 'center' }}
		>
			<Rect width={side} height={side} fill={colors.ground} />
			<Path d={squares.join('')} fill={colors.ink} />
		</Svg>
	);
}
