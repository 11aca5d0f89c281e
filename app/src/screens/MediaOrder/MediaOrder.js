import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Button, List } from '@/components/atoms';
import { MediaTile, Notice } from '@/components/molecules';
import { Page } from '@/components/template';
import { useGridColumns } from '@/hooks/useGridColumns';
import { notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaGridStore } from '@/store/MediaGridStore';
import { MediaStore } from '@/store/MediaStore';
import { OrderCell } from './OrderCell';
import { styles } from './styles';
import { useTileDrag } from './useTileDrag';

const STAY_PUT = { disabled: true };

export const MediaOrder = observer(function MediaOrder({ navigation, route }) {
	const { t } = useTranslation('media');
	const media = useStore(MediaStore);
	const { items, coverId } = useStore(MediaGridStore, route.params.propertyId);
	const columns = useGridColumns();
	const list = useRef(null);

	const move = (from, to) =>
		items[to] && media.takePlaceOf(items[from], items[to]).catch(notifyError);
	const drag = useTileDrag({
		list,
		count: items.length,
		columns,
		onDrop: move,
	});

	return (
		<Page
			title={t('order.title')}
			actions={
				<Button
					grow
					tone="action"
					title={t('done')}
					onPress={() => navigation.goBack()}
				/>
			}
		>
			<Notice text={t('order.hint')} />
			<View style={styles.area} onLayout={drag.onLayout}>
				<List
					ref={list}
					data={items}
					extraData={drag.places}
					numColumns={columns}
					keyExtractor={({ id }) => id}
					maintainVisibleContentPosition={STAY_PUT}
					renderItem={({ item, index }) => (
						<OrderCell
							item={item}
							index={index}
							isCover={item.id === coverId}
							drag={drag}
							onMove={move}
						/>
					)}
				/>
				{drag.places && (
					<Animated.View style={[styles.lifted, drag.liftedStyle]}>
						<MediaTile item={items[drag.places.from]} />
					</Animated.View>
				)}
			</View>
		</Page>
	);
});
