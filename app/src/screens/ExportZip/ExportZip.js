import { useKeepAwake } from 'expo-keep-awake';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Globe from 'lucide-react-native/icons/globe';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, ProgressBar, Text } from '@/components/atoms';
import { Notice, Row } from '@/components/molecules';
import { Page } from '@/components/template';
import { tourScreen } from '@/editing/tourScreen';
import { useMediaWords } from '@/hooks/useMediaWords';
import { usePaywall } from '@/hooks/usePaywall';
import { messageOf } from '@/services/dialogs';
import { useWorkspace } from '@/store';
import { ZipExport } from '@/store/ZipExport';
import { styles } from './styles';

const facts = { disk: MousePointerClick, host: Globe, privacy: EyeOff };

export const ExportZip = tourScreen(function ExportZip({ tour }) {
	const { t } = useTranslation('exporting');
	const workspace = useWorkspace();
	const attempt = usePaywall();
	const words = useMediaWords();
	const [zip] = useState(() => new ZipExport(workspace, tour));
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	const start = () => attempt(() => zip.start());
	const startOnArrival = useEffectEvent(start);
	useEffect(() => {
		startOnArrival();
		return () => void zip.close();
	}, [zip]);

	const actions = {
		idle: {
			tone: 'action',
			title: zip.error ? t('common:retry') : t('start'),
			onPress: start,
		},
		building: { title: t('cancel'), onPress: () => zip.cancel() },
		ready: {
			tone: 'action',
			title: t('share'),
			onPress: () => attempt(() => zip.share()),
		},
	};
	const size = zip.bytes && words.size(zip.bytes);
	const details = [
		t('builder:sceneCount', { count: tour.contents.scenes.length }),
		zip.stage === 'ready' ? size : size && t('estimate', { size }),
	];

	return (
		<Page
			scroll
			title={t('title')}
			subtitle={tour.contents.tour.title}
			actions={<Button grow {...actions[zip.stage]} />}
		>
			<View style={styles.file}>
				<Icon as={FileArchive} size={48} />
				<Text variant="strong" style={styles.centred}>
					{zip.fileName ?? tour.contents.tour.title}
				</Text>
				<Text color="secondary">{details.filter(Boolean).join(' · ')}</Text>
				{zip.stage === 'building' && (
					<ProgressBar label={t('building')} progress={zip.progress} />
				)}
			</View>
			{zip.stage === 'ready' && <Notice tone="ink" text={t('ready')} />}
			{zip.error && <Notice tone="danger" text={messageOf(zip.error)} />}
			<View>
				{Object.entries(facts).map(([key, icon]) => (
					<Row
						key={key}
						icon={icon}
						title={t(`facts.${key}.title`)}
						detail={t(`facts.${key}.detail`)}
					/>
				))}
			</View>
		</Page>
	);
});
