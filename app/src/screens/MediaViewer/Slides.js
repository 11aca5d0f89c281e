import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Pager, VideoPlayer } from '@/components/atoms';
import { useMediaWords } from '@/hooks/useMediaWords';
import { useStore } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { styles } from './styles';
import { Zoomable } from './Zoomable';

// The pager makes a view for every page, so it gets this many on each side.
const REACH = 40;

function Slide({ item, index, isCurrent, isZoomed, onZoomedChange }) {
	const media = useStore(MediaStore);
	const words = useMediaWords();
	const thumbnail = item.thumbnailBytes > 0 && {
		uri: media.thumbnailUriOf(item),
	};
	const picture = {
		contentFit: 'contain',
		cachePolicy: 'none',
		draggable: false,
		accessibilityLabel: words.label(item, index),
		style: styles.fill,
	};
	if (item.type === 'video') {
		if (!isCurrent)
			return thumbnail && <Image source={thumbnail} {...picture} />;
		return <VideoPlayer uri={media.uriOf(item)} style={styles.video} />;
	}
	return (
		<Zoomable
			aspectRatio={item.width / item.height}
			isZoomed={isCurrent && isZoomed}
			onZoomedChange={onZoomedChange}
		>
			<Image
				source={{ uri: media.uriOf(item) }}
				placeholder={thumbnail || null}
				placeholderContentFit="contain"
				// Every pixel is decoded only while it can be seen.
				allowDownscaling={!(isCurrent && isZoomed)}
				{...picture}
			/>
		</Zoomable>
	);
}

export function Slides({ items, index, onIndexChange, ...zoom }) {
	const [middle, setMiddle] = useState(index);
	if (Math.abs(index - middle) >= REACH) setMiddle(index);
	const first = Math.max(0, middle - REACH);
	return (
		<Pager
			key={first}
			page={index - first}
			scrollEnabled={!zoom.isZoomed}
			onPageChange={page => onIndexChange(first + page)}
		>
			{items.slice(first, middle + REACH + 1).map((item, page) => (
				// Keyed by place, so that a deletion leaves the pager where it is.
				<View key={page} style={styles.slide}>
					{Math.abs(first + page - index) <= 1 && (
						<Slide
							key={item.id}
							item={item}
							index={first + page}
							isCurrent={first + page === index}
							{...zoom}
						/>
					)}
				</View>
			))}
		</Pager>
	);
}
