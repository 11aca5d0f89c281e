import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page } from '@/components/template';
import { messageOf } from '@/services/dialogs';
import { useStore } from '@/store';
import { TourStore } from '@/store/TourStore';

/** Makes a screen that is shown, with its `tour` store, once that has loaded. */
export function tourScreen(Screen) {
	const Loaded = observer(Screen);
	return observer(function TourScreen({ route, navigation }) {
		const { t } = useTranslation('builder');
		const tour = useStore(TourStore, route.params.tourId);
		if (tour.contents && !tour.isDeleted) {
			return <Loaded {...{ tour, route, navigation }} />;
		}
		return (
			<Page title={tour.contents?.tour.title ?? t('tour')}>
				{tour.isDeleted ? (
					<EmptyState title={t('gone.title')} text={t('gone.text')} />
				) : tour.loadError ? (
					<EmptyState title={t('notOpened')} text={messageOf(tour.loadError)}>
						<Button title={t('common:retry')} onPress={() => tour.load()} />
					</EmptyState>
				) : (
					<Spinner />
				)}
			</Page>
		);
	});
}
