import { STILL_ASPECT } from '@tours/core/stills';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Crosshair, Tabs, UndoRedo } from '@/components/molecules';
import { Page } from '@/components/template';
import { tourScreen } from '@/editing/tourScreen';
import { useLeaveWith } from '@/editing/useLeaveWith';
import { BlurPanel } from './BlurPanel';
import { Finisher } from './Finisher';
import { LabelPanel } from './LabelPanel';
import { MarkedRoom } from './MarkedRoom';
import { StillPanel } from './StillPanel';
import { styles } from './styles';
import { TripodPanel } from './TripodPanel';

const panels = {
	blur: BlurPanel,
	label: LabelPanel,
	tripod: TripodPanel,
	still: StillPanel,
};

function stillBox({ width, height }) {
	const boxWidth = Math.min(width, height * STILL_ASPECT);
	return {
		alignSelf: 'center',
		width: boxWidth,
		height: boxWidth / STILL_ASPECT,
	};
}

export const SceneFinish = tourScreen(function SceneFinish({ tour, route }) {
	const { t } = useTranslation('finishing');
	const window = useWindowDimensions();
	const { sceneId } = route.params;
	const [finisher] = useState(() => new Finisher(tour, sceneId));
	const [stage, setStage] = useState(window);
	const { scene, tab, label } = finisher;
	useLeaveWith(scene);
	if (!scene) return null;

	const Panel = panels[tab];
	const isBeside = window.width > window.height;

	return (
		<Page
			title={scene.name}
			subtitle={t('subtitle')}
			headerActions={<UndoRedo tour={tour} />}
		>
			{!label && (
				<Tabs
					tabs={Object.keys(panels).map(key => ({
						key,
						title: t(`${key}.tab`),
					}))}
					selectedKey={tab}
					onSelect={key => finisher.open(key)}
				/>
			)}
			<View style={[styles.fill, isBeside && styles.row]}>
				<View
					style={[styles.stage, !label && styles.inSight]}
					onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
				>
					<View style={tab === 'still' ? stillBox(stage) : styles.fill}>
						<MarkedRoom
							{...{ tour, sceneId }}
							showsLabels={tab === 'label'}
							locksBlurs={tab !== 'blur'}
							newLabel={label?.id ? null : label}
							onNewLabelMove={point => finisher.set({ label: point })}
							trial={finisher.trial}
							view={finisher.sentView}
							onView={view => finisher.set({ view })}
							onTap={point => finisher.markAt(point)}
							onMarkerPress={marker => finisher.select(marker)}
						>
							{['blur', 'label'].includes(tab) && !label && <Crosshair />}
						</MarkedRoom>
					</View>
				</View>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={isBeside ? styles.beside : styles.beneath}
					contentContainerStyle={styles.panel}
				>
					<Panel tour={tour} finisher={finisher} />
				</ScrollView>
			</View>
		</Page>
	);
});
