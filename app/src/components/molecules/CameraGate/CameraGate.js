import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { Button, Spinner } from '@/components/atoms';
import { openSettings, useCameraAccess, useLenses } from '@/services/camera';
import { EmptyState } from '../EmptyState/EmptyState';

function WithLenses({ children }) {
	const { t } = useTranslation('media');
	const lenses = useLenses();
	if (!lenses) return <Spinner />;
	if (lenses.length > 0) return children(lenses);
	return (
		<EmptyState
			icon={CameraOff}
			title={t('capture.noneTitle')}
			text={t('capture.noneText')}
		/>
	);
}

/** Asks for the camera, then renders `children(lenses)`, or says why it cannot. */
export function CameraGate({ deniedText, children }) {
	const { t } = useTranslation('media');
	const access = useCameraAccess();
	if (access === 'pending') return <Spinner />;
	if (access === 'granted') return <WithLenses>{children}</WithLenses>;
	return (
		<EmptyState
			icon={CameraOff}
			title={t('capture.deniedTitle')}
			text={deniedText}
		>
			<Button tone="action" title={t('openSettings')} onPress={openSettings} />
		</EmptyState>
	);
}
