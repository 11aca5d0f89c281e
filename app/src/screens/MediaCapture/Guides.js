import { rollOffSquare } from '@tours/core/attitude';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms';
import { formatDuration } from '@/hooks/useMediaWords';
import { useAttitude } from '@/services/attitude';
import { styles } from './styles';

const LEVEL_WITHIN_DEGREES = 1;
const POINTS_PER_DEGREE = 4;
const MAX_SHOWN_PITCH = 25;

/** What `read` gives, asked again every `intervalMs`. */
function usePolled(read, intervalMs) {
	const [value, setValue] = useState(null);
	useEffect(() => {
		const timer = setInterval(() => setValue(read()), intervalMs);
		return () => clearInterval(timer);
	}, [read, intervalMs]);
	return value;
}

/** The horizon, against two fixed marks. Pitch counts too: it makes walls lean. */
function LevelLine() {
	const { t } = useTranslation('media');
	const attitude = usePolled(useAttitude(), 50);
	if (!attitude) return null;

	const { pitch, roll } = attitude;
	const off = rollOffSquare(roll);
	const isLevel =
		Math.max(Math.abs(off), Math.abs(pitch)) <= LEVEL_WITHIN_DEGREES;
	const drop = Math.max(-MAX_SHOWN_PITCH, Math.min(MAX_SHOWN_PITCH, pitch));
	const horizon = [
		{ rotate: `${-off}deg` },
		{ translateY: drop * POINTS_PER_DEGREE },
	];
	return (
		<View
			style={[styles.level, { transform: [{ rotate: `${off - roll}deg` }] }]}
		>
			<View style={styles.mark} />
			<View
				testID="level-line"
				style={[
					styles.horizon,
					isLevel ? styles.levelled : { transform: horizon },
				]}
			/>
			<View style={styles.mark} />
			{isLevel && (
				<View style={styles.levelWord}>
					<Badge title={t('capture.level')} tone="action" />
				</View>
			)}
		</View>
	);
}

function Clock({ since }) {
	const now = usePolled(Date.now, 250) ?? since;
	const elapsed = formatDuration(Math.floor((now - since) / 1000));
	return <Badge tone="danger" title={elapsed} style={styles.clock} />;
}

/** Lines over the picture, which is centred in the finder at `aspectRatio`. */
export function Guides({ aspectRatio, hasGrid, recordingSince }) {
	const [room, setRoom] = useState({ width: 0, height: 0 });
	const width = Math.min(room.width, room.height * aspectRatio);
	return (
		<View
			style={styles.guides}
			onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
		>
			<View style={[styles.picture, { width, height: width / aspectRatio }]}>
				{hasGrid && (
					<>
						<View testID="thirds" style={styles.middleColumn} />
						<View style={styles.middleRow} />
					</>
				)}
				<LevelLine />
				{recordingSince && <Clock since={recordingSince} />}
			</View>
		</View>
	);
}
