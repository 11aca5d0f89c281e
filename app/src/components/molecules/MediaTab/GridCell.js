import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Icon, Touchable } from '@/components/atoms';
import { useMediaWords } from '@/hooks/useMediaWords';
import { MediaTile } from '../MediaTile/MediaTile';
import { styles } from './styles';

export const GridCell = observer(function GridCell({ grid, item, index }) {
	const navigation = useNavigation();
	const words = useMediaWords();
	const { isSelecting, propertyId } = grid;
	const isSelected = grid.selectedIds.has(item.id);
	const isCover = grid.coverId === item.id;
	const toggle = () => grid.toggle(item.id);
	const open = () =>
		navigation.navigate('MediaViewer', { propertyId, mediaId: item.id });
	return (
		<Touchable
			role={isSelecting ? 'checkbox' : 'button'}
			aria-checked={isSelecting ? isSelected : undefined}
			aria-label={words.label(item, index, isCover)}
			onPress={isSelecting ? toggle : open}
			onLongPress={toggle}
			style={styles.cell}
		>
			<MediaTile item={item} isCover={isCover} />
			{isSelected && <View style={styles.selectedFrame} />}
			{isSelecting && (
				<View style={[styles.box, isSelected && styles.ticked]}>
					{isSelected && <Icon as={Check} color="ground" size={18} />}
				</View>
			)}
		</Touchable>
	);
});
