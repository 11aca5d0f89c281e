import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { List, Text } from '@/components/atoms';
import {
	Notice,
	Row,
	SceneMap,
	SceneThumbnail,
	Tabs,
} from '@/components/molecules';
import { styles } from './styles';
import { SuggestionRow } from './SuggestionRow';

function Heading({ title, hint }) {
	return (
		<View style={styles.heading}>
			<Text variant="label" role="heading">
				{title}
			</Text>
			{Boolean(hint) && (
				<Text variant="small" color="secondary">
					{hint}
				</Text>
			)}
		</View>
	);
}

/** The suggestions on the map and in a list, then the rooms that have none. */
export const Findings = observer(function Findings({
	tour,
	links,
	navigation,
}) {
	const { t } = useTranslation('links');
	const { width, height } = useWindowDimensions();
	const { contents, sceneById } = tour;
	const { suggestions, unplaced, sightings } = links;
	const [floorId, setFloorId] = useState(
		sceneById.get(tour.currentSceneId)?.floorId,
	);
	const floor =
		contents.floors.find(({ id }) => id === floorId) ?? contents.floors[0];

	const review = suggestionId =>
		navigation.navigate('SuggestionReview', { tourId: tour.id, suggestionId });
	const edit = sceneId =>
		navigation.navigate('HotspotEditor', { tourId: tour.id, sceneId });

	const count = suggestions.length;
	const summary =
		count > 0
			? {
					title: t('found', { count }),
					hint: t('foundHint', { count: unplaced.length }),
				}
			: {
					title: t(
						sightings.length > 0 || unplaced.length === 0
							? 'noneLeft'
							: 'noneFound',
					),
				};
	const items = [
		{ type: 'heading', id: 'found', ...summary },
		...suggestions.map(suggestion => ({
			type: 'suggestion',
			id: suggestion.id,
			suggestion,
		})),
		...(unplaced.length > 0
			? [{ type: 'heading', id: 'unplaced', title: t('unplaced') }]
			: []),
		...unplaced.map(([scene, ...others]) => ({
			type: 'unplaced',
			id: scene.id,
			scene,
			others,
		})),
	];
	const studied = new Set(links.scenes.map(({ id }) => id));
	const rows = {
		heading: Heading,
		suggestion: ({ id, suggestion }) => (
			<SuggestionRow {...{ tour, suggestion }} onPress={() => review(id)} />
		),
		unplaced: ({ id, scene, others }) => (
			<View style={styles.unplaced}>
				<Row
					title={t('group', { name: scene.name, count: others.length })}
					detail={t(studied.has(id) ? 'linkByHand' : 'notDownloaded', {
						count: others.length + 1,
					})}
					leading={<SceneThumbnail scene={scene} style={styles.thumbnail} />}
					onPress={() => edit(id)}
				/>
			</View>
		),
	};

	return (
		<View style={[styles.findings, width > height && styles.sideBySide]}>
			<View style={styles.map}>
				{contents.floors.length > 1 && (
					<Tabs
						tabs={contents.floors.map(({ id, name }) => ({
							key: id,
							title: name,
						}))}
						selectedKey={floor.id}
						onSelect={setFloorId}
					/>
				)}
				<SceneMap
					contents={contents}
					floorId={floor.id}
					bearings={links.bearings}
					proposals={suggestions}
					onProposalPress={review}
					onScenePress={edit}
				/>
			</View>
			<View style={styles.list}>
				<List
					data={items}
					keyExtractor={({ id }) => id}
					getItemType={({ type }) => type}
					renderItem={({ item }) => rows[item.type](item)}
					ListFooterComponent={<Notice text={t('tip')} style={styles.tip} />}
				/>
			</View>
		</View>
	);
});
