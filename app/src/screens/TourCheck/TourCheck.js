import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, Icon, Text } from '@/components/atoms';
import { EmptyState, Row, SceneThumbnail } from '@/components/molecules';
import { Page } from '@/components/template';
import { askSceneName } from '@/editing/sceneCommands';
import { tourScreen } from '@/editing/tourScreen';
import { styles } from './styles';

export const TourCheck = tourScreen(function TourCheck({ tour, navigation }) {
	const { t } = useTranslation('builder');
	const { findings, sceneById, contents } = tour;
	const tourId = tour.id;

	const openFix = ({ kind, sceneId, fix }) =>
		kind === 'default_name'
			? askSceneName(tour, sceneById.get(sceneId))
			: navigation.navigate('HotspotEditor', {
					tourId,
					sceneId: fix?.sceneId ?? sceneId,
					linkTo: fix?.targetSceneId,
				});

	const renderFinding = ({ item: finding }) => {
		const { kind, sceneId, floorId, fix } = finding;
		const scene = sceneById.get(sceneId);
		const floor = contents.floors.find(({ id }) => id === floorId);
		const advice = fix
			? t('check.addWayBack', {
					from: sceneById.get(fix.sceneId).name,
					to: sceneById.get(fix.targetSceneId).name,
				})
			: t(`check.advice.${kind}`);
		return (
			<Row
				title={t(`check.${kind}`, { name: scene.name, floor: floor.name })}
				detail={advice}
				leading={<SceneThumbnail scene={scene} style={styles.thumbnail} />}
				trailing={<Icon as={ChevronRight} />}
				onPress={() => openFix(finding)}
			/>
		);
	};

	return (
		<Page title={t('check.title')} subtitle={contents.tour.title}>
			{findings.length > 0 ? (
				<FlatList
					data={findings}
					keyExtractor={({ kind, sceneId }) => `${kind} ${sceneId}`}
					renderItem={renderFinding}
					ListHeaderComponent={
						<Text style={styles.lead}>
							{t('check.lead', { count: findings.length })}
						</Text>
					}
					contentContainerStyle={styles.list}
				/>
			) : (
				<EmptyState
					icon={SquareCheck}
					title={t('check.clean')}
					text={t('check.cleanText')}
				>
					<Button
						tone="action"
						title={t('preview.title')}
						onPress={() => navigation.replace('Preview', { tourId })}
					/>
				</EmptyState>
			)}
		</Page>
	);
});
