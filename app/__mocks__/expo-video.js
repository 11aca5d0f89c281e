// After src/VideoPlayer.tsx and ios/VideoModule.swift. `replaceAsync` resolves
// before the source is ready, and a bad source is only a change of status.
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { View } from 'react-native';
import sharp from 'sharp';
import { lengthOfFakeVideo } from '../testing/fakeVideo';
import { pathOfUri } from '../testing/phoneDisk';

class VideoPlayer extends EventEmitter {
	duration = 0;

	async replaceAsync(uri) {
		this.emit('statusChange', { status: 'loading' });
		const seconds = lengthOfFakeVideo(readFileSync(pathOfUri(uri)));
		setTimeout(() => {
			this.duration = seconds || 0;
			this.emit(
				'statusChange',
				seconds
					? { status: 'readyToPlay' }
					: { status: 'error', error: { message: 'Cannot Open' } },
			);
		});
	}

	async generateThumbnailsAsync(times) {
		if (!this.duration) return [];
		const size = { width: 32, height: 18 };
		const create = { ...size, channels: 3, background: 'grey' };
		const bytes = await sharp({ create }).png().toBuffer();
		return times.map(() => ({ bytes, ...size, release() {} }));
	}

	release() {
		this.removeAllListeners();
	}
}

export const createVideoPlayer = () => new VideoPlayer();

export const useVideoPlayer = uri => ({ uri });

export const VideoView = props => <View testID="expo-video" {...props} />;
