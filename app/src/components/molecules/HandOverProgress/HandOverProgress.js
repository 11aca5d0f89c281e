import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, ProgressBar } from '@/components/atoms';
import { useStore } from '@/store';
import { HandOverStore } from '@/store/HandOverStore';
import { styles } from './styles';

/** Fills an action bar: with its children, or with progress while media is prepared. */
export const HandOverProgress = observer(function HandOverProgress({
	children,
}) {
	const { t } = useTranslation('media');
	const handOver = useStore(HandOverStore);
	if (!handOver.isBusy) return children;
	return (
		<>
			<ProgressBar
				label={t('pack.preparing')}
				progress={handOver.progress}
				style={styles.progress}
			/>
			<Button title={t('cancel')} onPress={() => handOver.cancel()} />
		</>
	);
});
