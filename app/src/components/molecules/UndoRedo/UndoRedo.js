import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { dismissNotice, notifyError } from '@/services/dialogs';

/** `onStep(entries)` lets a screen show the place that has just changed. */
export const UndoRedo = observer(function UndoRedo({ tour, onStep }) {
	const { t } = useTranslation('builder');
	const undo = () => {
		// It may still offer to undo this same step.
		dismissNotice();
		return tour.undo().then(onStep, notifyError);
	};
	return (
		<>
			<IconButton
				icon={Undo}
				label={t('undo')}
				disabled={!tour.canUndo}
				onPress={undo}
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
