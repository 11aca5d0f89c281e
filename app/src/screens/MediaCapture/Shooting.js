import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CameraView, Chip } from '@/components/atoms';
import { ChipStrip, Notice, Tabs, UnsavedShots } from '@/components/molecules';
import { openSettings, useMicrophoneAccess } from '@/services/camera';
import { messageOf } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaGridStore } from '@/store/MediaGridStore';
import { ShotStore } from '@/store/ShotStore';
import { Guides } from './Guides';
import { RoomChips } from './RoomChips';
import { ShutterBar } from './ShutterBar';
import { styles } from './styles';
import { useShutter } from './useShutter';

export const Shooting = observer(function Shooting({
	lenses,
	propertyId,
	room: firstRoom = null,
}) {
	const { t } = useTranslation('media');
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	const grid = useStore(MediaGridStore, propertyId);
	const shots = useStore(ShotStore);
	const isFocused = useIsFocused();
	const { width, height } = useWindowDimensions();
	const camera = useRef(null);
	const [room, setRoom] = useState(firstRoom);
	const [wanted, setWanted] = useState({ kind: 'wide', mode: 'photo' });
	const [hasGrid, setHasGrid] = useState(true);
	const [attempt, setAttempt] = useState(0);
	// `{session, aspectRatio}` once a session runs, or `{session, error}`.
	const [report, setReport] = useState({});

	const lens = lenses.find(({ kind }) => kind === wanted.kind) ?? lenses[0];
	const mode = lens.modes.includes(wanted.mode) ? wanted.mode : lens.modes[0];
	const isVideo = mode === 'video';
	const microphone = useMicrophoneAccess(isVideo);
	const audio = isVideo && microphone === 'granted';
	const isSilent = isVideo && microphone === 'denied';
	const session = [lens.id, mode, audio, isFocused, attempt].join();
	const { error, aspectRatio } = report.session === session ? report : {};
	const isReady =
		report.session === session && !error && (!isVideo || audio || isSilent);

	const shutter = useShutter(camera, shots, {
		propertyId,
		lens: lens.kind,
		mode: isSilent ? 'silent-video' : mode,
		room,
	});
	const want = change => {
		if (!shutter.isBusy) setWanted({ ...wanted, ...change });
	};
	const isWide = width > height;
	const longToShort = isVideo ? 16 / 9 : 4 / 3;

	const notices = [
		error && {
			tone: 'danger',
			text: t('capture.failed', { reason: messageOf(error) }),
			action: { title: t('retry'), onPress: () => setAttempt(attempt + 1) },
		},
		isSilent && {
			tone: 'attention',
			text: t('capture.silent'),
			action: { title: t('openSettings'), onPress: openSettings },
		},
	].filter(Boolean);

	return (
		<View style={[styles.fill, isWide && styles.sideBySide]}>
			<View style={styles.finder}>
				<CameraView
					key={attempt}
					ref={camera}
					lens={lens}
					mode={mode}
					audio={audio}
					isActive={isFocused}
					onReady={picture => setReport({ session, ...picture })}
					onError={reason => setReport({ session, error: reason })}
					style={styles.fill}
				/>
				<Guides
					aspectRatio={aspectRatio ?? (isWide ? longToShort : 1 / longToShort)}
					hasGrid={hasGrid}
					recordingSince={shutter.recordingSince}
				/>
				<View style={styles.notices}>
					<UnsavedShots />
					{notices.map((notice, index) => (
						<Notice key={index} {...notice} />
					))}
				</View>
				{lenses.length > 1 && !shutter.recordingSince && (
					<View style={styles.lenses}>
						<ChipStrip centred label={t('lens.title')}>
							{lenses.map(({ kind }) => (
								<Chip
									key={kind}
									title={t(`lens.${kind}`)}
									selected={kind === lens.kind}
									onPress={() => want({ kind })}
								/>
							))}
						</ChipStrip>
					</View>
				)}
			</View>
			<ScrollView style={isWide ? styles.sidePanel : styles.panel}>
				{lens.modes.length > 1 && (
					<Tabs
						tabs={lens.modes.map(key => ({ key, title: t(`mode.${key}`) }))}
						selectedKey={mode}
						onSelect={key => want({ mode: key })}
					/>
				)}
				<RoomChips grid={grid} room={room} onChange={setRoom} />
				<ShutterBar
					grid={grid}
					shots={shots}
					shutter={shutter}
					isVideo={isVideo}
					isReady={isReady}
					hasGrid={hasGrid}
					onGridChange={setHasGrid}
				/>
			</ScrollView>
		</View>
	);
});
