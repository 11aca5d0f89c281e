import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Chip, Text } from '@/components/atoms';
import { styles } from './styles';

// The delays that both makers accept.
const timerChoices = [0, 5, 10];
const LOW_BATTERY = 0.2;

export const CameraSettings = observer(function CameraSettings({ session }) {
	const { t } = useTranslation('osc');
	const { model, batteryLevel, timerSeconds, isWorking } = session;
	const isLow = batteryLevel < LOW_BATTERY;
	return (
		<>
			<View style={styles.camera}>
				<Text variant="small" color="secondary">
					{t('connected')}
				</Text>
				<Text variant="title">{model}</Text>
				{typeof batteryLevel === 'number' && (
					<Badge
						tone={isLow ? 'attention' : 'quiet'}
						icon={isLow ? BatteryLow : BatteryFull}
						title={t('battery', { percent: Math.round(batteryLevel * 100) })}
					/>
				)}
			</View>
			<Text>{t('advice')}</Text>
			<Text variant="strong">{t('timer')}</Text>
			<View role="radiogroup" aria-label={t('timer')} style={styles.timers}>
				{timerChoices.map(seconds => (
					<Chip
						key={seconds}
						title={seconds ? t('seconds', { seconds }) : t('off')}
						selected={seconds === timerSeconds}
						disabled={isWorking}
						onPress={() => session.set({ timerSeconds: seconds })}
					/>
				))}
			</View>
			<Text variant="small" color="secondary">
				{t('backupPaused')}
			</Text>
		</>
	);
});
