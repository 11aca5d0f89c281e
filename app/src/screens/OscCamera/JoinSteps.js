import Power from 'lucide-react-native/icons/power';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms';
import { Notice, Row } from '@/components/molecules';
import { openSettings } from '@/services/cameraWifi';

const steps = { switchOn: Power, join: Wifi, comeBack: Smartphone };

export function JoinSteps({ hasFailed }) {
	const { t } = useTranslation('osc');
	return (
		<>
			<Text>{t('worksWith')}</Text>
			<View>
				{Object.entries(steps).map(([key, icon]) => (
					<Row
						key={key}
						icon={icon}
						title={t(`steps.${key}`)}
						detail={t(`steps.${key}Detail`)}
					/>
				))}
			</View>
			{/* No system says that access was denied: it looks like a missing camera. */}
			{hasFailed && openSettings && (
				<Notice
					text={t('localNetwork')}
					action={{ title: t('common:openSettings'), onPress: openSettings }}
				/>
			)}
		</>
	);
}
