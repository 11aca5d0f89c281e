import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, IconButton, Touchable } from '@/components/atoms';
import { MediaTile } from '@/components/molecules';
import { colors } from '@/theme';
import { styles } from './styles';

const LastShot = observer(function LastShot({ grid, shots, disabled }) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const item = grid.items.findLast(({ id }) => id === shots.lastId);
	if (shots.saving > 0) {
		return (
			<ActivityIndicator color={colors.ink} aria-label={t('capture.saving')} />
		);
	}
	if (!item) return null;
	const open = () => {
		grid.reset();
		const { propertyId } = grid;
		navigation.navigate('MediaViewer', { propertyId, mediaId: item.id });
	};
	return (
		<Touchable
			aria-label={t('capture.lastShot')}
			disabled={disabled}
			onPress={open}
			style={styles.lastShot}
		>
			<MediaTile item={item} isBare />
		</Touchable>
	);
});

export function ShutterBar({
	grid,
	shots,
	shutter,
	isVideo,
	isReady,
	hasGrid,
	onGridChange,
}) {
	const { t } = useTranslation('media');
	const isRecording = Boolean(shutter.recordingSince);
	const start = isVideo ? 'record' : 'takePhoto';
	return (
		<View style={styles.shutterBar}>
			<View style={styles.corner}>
				<LastShot grid={grid} shots={shots} disabled={shutter.isBusy} />
			</View>
			<Touchable
				aria-label={t(`capture.${isRecording ? 'stopRecording' : start}`)}
				disabled={!isRecording && (shutter.isBusy || !isReady)}
				onPress={isRecording ? shutter.stop : shutter[start]}
				style={styles.shutter}
			>
				<View
					style={[
						styles.shutterFace,
						isVideo && styles.videoFace,
						isRecording && styles.stopFace,
					]}
				>
					{!isVideo && <Icon as={Camera} size={30} />}
				</View>
			</Touchable>
			<View style={styles.corner}>
				<IconButton
					role="switch"
					aria-checked={hasGrid}
					tone={hasGrid ? 'ink' : 'plain'}
					icon={Grid3x3}
					label={t('capture.grid')}
					onPress={() => onGridChange(!hasGrid)}
				/>
			</View>
		</View>
	);
}
