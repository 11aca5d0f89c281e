import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/atoms';
import { HandOverProgress } from '@/components/molecules';
import { Page } from '@/components/template';
import { useMediaActions } from '@/hooks/useMediaActions';
import { useStore } from '@/store';
import { MediaGridStore } from '@/store/MediaGridStore';
import { ItemFacts } from './ItemFacts';
import { Slides } from './Slides';
import { styles } from './styles';

/** Follows one item through edits; when it goes, its neighbour takes over. */
function useCurrent(items, firstId) {
	const [place, setPlace] = useState({ id: firstId, index: 0 });
	const found = items.findIndex(({ id }) => id === place.id);
	const index = found >= 0 ? found : Math.min(place.index, items.length - 1);
	const goTo = next => setPlace({ id: items[next].id, index: next });
	if (index >= 0 && (found < 0 || index !== place.index)) goTo(index);
	return [index, goTo];
}

export const MediaViewer = observer(function MediaViewer({
	navigation,
	route,
}) {
	const { t } = useTranslation('media');
	const { propertyId, mediaId } = route.params;
	const grid = useStore(MediaGridStore, propertyId);
	const actions = useMediaActions(propertyId);
	const items = grid.shown;
	const [index, goTo] = useCurrent(items, mediaId);
	const [zoomedId, setZoomedId] = useState(null);
	const item = items[index];

	useEffect(() => {
		if (!item) navigation.goBack();
	}, [item, navigation]);
	if (!item) return null;

	const isZoomed = zoomedId === item.id;
	const setZoomed = zoomed => setZoomedId(zoomed ? item.id : null);
	const turnTo = next => {
		setZoomed(false);
		goTo(next);
	};
	return (
		<Page
			title={t('viewer.position', { number: index + 1, total: items.length })}
			headerActions={
				<>
					<IconButton
						icon={isZoomed ? ZoomOut : ZoomIn}
						label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
						disabled={item.type === 'video'}
						onPress={() => setZoomed(!isZoomed)}
					/>
					<IconButton
						icon={ChevronLeft}
						label={t('viewer.previous')}
						disabled={index === 0}
						onPress={() => turnTo(index - 1)}
					/>
					<IconButton
						icon={ChevronRight}
						label={t('viewer.next')}
						disabled={index === items.length - 1}
						onPress={() => turnTo(index + 1)}
					/>
				</>
			}
			actions={
				<HandOverProgress>
					<IconButton
						tone="plain"
						icon={Trash}
						label={t('delete')}
						onPress={() => actions.remove([item])}
					/>
					<IconButton
						tone="plain"
						icon={Ellipsis}
						label={t('more')}
						onPress={() => actions.more([item])}
					/>
					<Button
						title={t('room.label')}
						aria-label={t('room.tag')}
						onPress={() => actions.tag([item])}
					/>
					<Button
						grow
						tone="action"
						title={t('share')}
						onPress={() => actions.share([item])}
					/>
				</HandOverProgress>
			}
		>
			<View style={styles.stage}>
				<Slides
					items={items}
					index={index}
					onIndexChange={turnTo}
					isZoomed={isZoomed}
					onZoomedChange={setZoomed}
				/>
			</View>
			<ItemFacts item={item} isCover={grid.coverId === item.id} />
		</Page>
	);
});
