import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page } from '../Page/Page';

export function EmptyReview({ isLoaded }) {
	const { t } = useTranslation('importing');
	return (
		<Page title={t('reviewTitle')}>
			{isLoaded ? (
				<EmptyState
					icon={Images}
					title={t('nothingTitle')}
					text={t('nothingText')}
				/>
			) : (
				<Spinner />
			)}
		</Page>
	);
}
