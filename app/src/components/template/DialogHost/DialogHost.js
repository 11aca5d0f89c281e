import { runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Dialog, Notice } from '@/components/molecules';
import { dialogQueue } from '@/services/dialogs';
import { styles } from './styles';

// Clear of the header, whose buttons stay usable.
const TOAST_OFFSET = 68;

const toasts = {
	notice: ({ props: { text, tone, action }, isVisible, hide }) =>
		isVisible && (
			<Notice
				text={text}
				tone={tone}
				style={styles.toast}
				action={
					action && {
						title: action.title,
						onPress: () => {
							hide();
							action.onPress();
						},
					}
				}
			/>
		),
};

export const DialogHost = observer(function DialogHost() {
	const { top } = useSafeAreaInsets();
	const dialog = dialogQueue.at(0);
	const onAnswered = value => {
		runInAction(() => dialogQueue.remove(dialog));
		dialog.resolve(value);
	};
	return (
		<>
			{dialog && (
				<Dialog key={dialog.id} dialog={dialog} onAnswered={onAnswered} />
			)}
			<Toast config={toasts} type="notice" topOffset={top + TOAST_OFFSET} />
		</>
	);
});
