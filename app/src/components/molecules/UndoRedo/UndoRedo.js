import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { notifyError } from '@/services/dialogs';

/** `onStep(entries)` lets a screen show the place that has just changed. */
export const UndoRedo = observer(function UndoRedo({ tour, onStep }) {
	const { t } = useTranslation('builder');
	return (
		<>
			<IconButton
				icon={Undo}
				label={t('undo')}
				disabled={!tour.canUndo}
				onPress={() => tour.undo().then(onStep, notifyError)}
			/>
			<IconButton
				icon={Redo}
				label={t('redo')}
				disabled={!tour.canRedo}
				onPress={() => tour.redo().then(onStep, notifyError)}
			/>
		</>
	);
});
