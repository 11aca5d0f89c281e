import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Icon, Text } from '@/components/atoms';
import { formatDuration } from '@/hooks/useMediaWords';
import { useStore } from '@/store';
import { MediaStore } from '@/store/MediaStore';
import { styles } from './styles';

/** An item's square picture with its marks, unless `isBare`. Whatever holds it names it. */
export function MediaTile({ item, isCover, isBare, style }) {
	const { t } = useTranslation('media');
	const media = useStore(MediaStore);
	const isVideo = item.type === 'video';
	return (
		<View aria-hidden style={[styles.tile, style]}>
			{item.thumbnailBytes > 0 && (
				<Image
					source={{ uri: media.thumbnailUriOf(item) }}
					recyclingKey={item.id}
					cachePolicy="none"
					accessibilityLabel=""
					draggable={false}
					style={styles.picture}
				/>
			)}
			<View style={styles.marks}>
				{isCover && <Badge title={t('cover')} tone="plain" />}
				{!isBare && Boolean(item.sharedAt) && (
					<View style={styles.shared}>
						<Icon as={Share2} size={14} />
					</View>
				)}
			</View>
			{!isBare && Boolean(item.room || isVideo) && (
				<View style={styles.foot}>
					<Text
						variant="small"
						color="ground"
						numberOfLines={1}
						maxFontSizeMultiplier={1.3}
						style={styles.room}
					>
						{item.room}
					</Text>
					{isVideo && <Icon as={Play} color="ground" size={12} />}
					{item.durationSec !== null && (
						<Text variant="small" color="ground" maxFontSizeMultiplier={1.3}>
							{formatDuration(item.durationSec)}
						</Text>
					)}
				</View>
			)}
		</View>
	);
}
