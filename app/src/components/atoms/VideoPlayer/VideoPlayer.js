import { useVideoPlayer, VideoView } from 'expo-video';

/** Plays with the system's own controls, and stops when unmounted. */
export function VideoPlayer({ uri, style }) {
	const player = useVideoPlayer(uri);
	return (
		<VideoView
			player={player}
			nativeControls
			playsInline
			contentFit="contain"
			style={style}
		/>
	);
}
