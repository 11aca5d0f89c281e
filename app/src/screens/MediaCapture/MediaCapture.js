import { useTranslation } from 'react-i18next';
import { CameraGate } from '@/components/molecules';
import { Page } from '@/components/template';
import { Shooting } from './Shooting';

export function MediaCapture({ route }) {
	const { t } = useTranslation('media');
	return (
		<Page title={t('camera')}>
			<CameraGate deniedText={t('capture.deniedText')}>
				{lenses => <Shooting lenses={lenses} {...route.params} />}
			</CameraGate>
		</Page>
	);
}
