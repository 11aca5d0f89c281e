import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, ProgressBar } from '@/components/atoms';
import { useMediaActions } from '@/hooks/useMediaActions';
import { choose, notifyError } from '@/services/dialogs';
import { pickFromLibrary } from '@/services/picker';
import { useStore } from '@/store';
import { MediaImportStore } from '@/store/MediaImportStore';
import { ActionBar } from '../ActionBar/ActionBar';
import { HandOverProgress } from '../HandOverProgress/HandOverProgress';
import { styles } from './styles';

const SelectionActions = observer(function SelectionActions({ grid, onPack }) {
	const { t } = useTranslation('media');
	const actions = useMediaActions(grid.propertyId);
	const disabled = grid.selected.length === 0;
	const onSelected = action => async () => {
		if (await action(grid.selected)) grid.stopSelecting();
	};
	return (
		<HandOverProgress>
			<IconButton
				tone="plain"
				icon={Trash}
				label={t('delete')}
				disabled={disabled}
				onPress={onSelected(actions.remove)}
			/>
			<IconButton
				tone="plain"
				icon={Ellipsis}
				label={t('more')}
				disabled={disabled}
				onPress={onSelected(actions.more)}
			/>
			<Button
				title={t('pack.short')}
				aria-label={t('pack.title')}
				disabled={disabled}
				onPress={onPack}
			/>
			<Button
				grow
				tone="action"
				title={t('share')}
				disabled={disabled}
				onPress={onSelected(actions.share)}
			/>
		</HandOverProgress>
	);
});

export const GridActions = observer(function GridActions({ grid, canAdd }) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const { propertyId } = grid;
	const imports = useStore(MediaImportStore, propertyId);
	const pack = () => navigation.navigate('PhotoPack', { propertyId });

	async function add() {
		const from = await choose({
			title: t('addTitle'),
			options: [
				{ value: 'camera', title: t('camera'), icon: Camera },
				{ value: 'library', title: t('library'), icon: Images },
			],
		});
		if (from === 'camera') navigation.navigate('MediaCapture', { propertyId });
		if (from !== 'library') return;
		const picked = await pickFromLibrary({
			multiple: true,
			videos: true,
			keepFailed: true,
		});
		grid.reset();
		await imports.add(picked);
	}

	if (grid.isSelecting) {
		return (
			<ActionBar>
				<SelectionActions grid={grid} onPack={pack} />
			</ActionBar>
		);
	}
	if (imports.total > 0) {
		const { done, total } = imports;
		return (
			<ActionBar>
				<ProgressBar
					label={t('adding', { number: done + 1, total })}
					progress={done / total}
					style={styles.progress}
				/>
				<Button title={t('stop')} onPress={() => imports.stop()} />
			</ActionBar>
		);
	}
	return (
		<ActionBar>
			{grid.items.length > 0 && (
				<Button grow title={t('pack.title')} onPress={pack} />
			)}
			{canAdd && (
				<Button
					grow
					tone="action"
					icon={Plus}
					title={t('add')}
					onPress={() => add().catch(notifyError)}
				/>
			)}
		</ActionBar>
	);
});
