import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import { cone, dots, line, lines } from './drawing';

// Only this redraws while the user looks around.
const Cone = observer(function Cone({ pin, gaze, length }) {
	return (
		<Path
			testID="view-cone"
			d={cone(pin, pin.heading + gaze.yaw, length)}
			fill={colors.action}
			fillOpacity={0.55}
		/>
	);
});

const Stroke = ({ d, color = colors.ink, ...props }) =>
	Boolean(d) && <Path d={d} stroke={color} fill="none" {...props} />;

/** The links, the view cone and the pins, all in screen coordinates. */
export function MapDrawing({
	box,
	pins,
	radius,
	sceneId,
	gaze,
	hotspots,
	proposed,
	stairs,
}) {
	const pinById = new Map(pins.map(pin => [pin.id, pin]));
	const current = pinById.get(sceneId);
	const others = pins.filter(pin => pin !== current);
	const made = lines(hotspots, pinById);
	const dashes = [
		...proposed.map(({ from, to }) => line(from, to)),
		...stairs.map(mark => line(mark.from, mark)),
	];
	const strokeWidth = radius > 8 ? 2 : 1;
	const drawDots = (some, fill) => (
		<Stroke d={dots(some, radius)} fill={fill} strokeWidth={strokeWidth} />
	);
	return (
		<Svg aria-hidden {...box} style={StyleSheet.absoluteFill}>
			{current && gaze && (
				<Cone pin={current} gaze={gaze} length={18 + radius * 2.2} />
			)}
			<Stroke d={made.twoWay} strokeWidth={strokeWidth} />
			<Stroke d={made.oneWay} strokeWidth={strokeWidth} strokeDasharray="3 4" />
			<Stroke
				d={dashes.join('')}
				color={colors.attention}
				strokeWidth={2 * strokeWidth}
				strokeDasharray="8 4"
			/>
			{drawDots(
				others.filter(pin => pin.hasExit),
				colors.ground,
			)}
			{drawDots(
				others.filter(pin => !pin.hasExit),
				colors.attention,
			)}
			{current && drawDots([current], colors.ink)}
		</Svg>
	);
}
