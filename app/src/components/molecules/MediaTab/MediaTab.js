import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, List, Spinner } from '@/components/atoms';
import { useGridColumns } from '@/hooks/useGridColumns';
import { messageOf } from '@/services/dialogs';
import { useStore } from '@/store';
import { MediaGridStore } from '@/store/MediaGridStore';
import { MediaImportStore } from '@/store/MediaImportStore';
import { EmptyState } from '../EmptyState/EmptyState';
import { UnsavedShots } from '../UnsavedShots/UnsavedShots';
import { GridActions } from './GridActions';
import { GridCell } from './GridCell';
import { GridFilters } from './GridFilters';
import { GridHeader } from './GridHeader';
import { GridNotices } from './GridNotices';
import { styles } from './styles';

// The list would otherwise follow an item that was put first or deleted.
const STAY_PUT = { disabled: true };

/** A property's photos and videos. `canAdd` is off once the property is gone. */
export const MediaTab = observer(function MediaTab({
	propertyId,
	canAdd = true,
}) {
	const { t } = useTranslation('media');
	const grid = useStore(MediaGridStore, propertyId);
	const { leftOut } = useStore(MediaImportStore, propertyId);
	const list = useRef(null);
	const columns = useGridColumns();
	const isFocused = useIsFocused();

	// Going back ends a selection before it leaves the screen.
	usePreventRemove(grid.isSelecting && isFocused, () => grid.stopSelecting());
	useEffect(() => () => grid.reset(), [grid]);
	// What an import left out is told above the first row.
	useEffect(() => {
		if (leftOut > 0) list.current?.scrollToOffset({ offset: 0 });
	}, [leftOut]);

	if (grid.loadError) {
		return (
			<EmptyState title={t('loadFailed')} text={messageOf(grid.loadError)}>
				<Button title={t('retry')} onPress={() => grid.load()} />
			</EmptyState>
		);
	}
	if (!grid.isLoaded) return <Spinner />;

	const notices = canAdd && <GridNotices grid={grid} />;
	return (
		<View style={styles.fill}>
			<UnsavedShots />
			{grid.items.length === 0 ? (
				<>
					{notices}
					<EmptyState
						icon={Images}
						title={t('emptyTitle')}
						text={canAdd && t('emptyText')}
					/>
				</>
			) : (
				<>
					<GridHeader grid={grid} />
					<List
						ref={list}
						testID="media-grid"
						data={grid.shown}
						numColumns={columns}
						keyExtractor={({ id }) => id}
						maintainVisibleContentPosition={STAY_PUT}
						ListHeaderComponent={
							<>
								<GridFilters grid={grid} />
								{notices}
							</>
						}
						renderItem={({ item, index }) => (
							<GridCell grid={grid} item={item} index={index} />
						)}
					/>
				</>
			)}
			<GridActions grid={grid} canAdd={canAdd} />
		</View>
	);
});
