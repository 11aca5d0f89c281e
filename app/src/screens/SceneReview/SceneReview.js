import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Button, Field, Text } from '@/components/atoms';
import { PendingSceneView, RoomNames } from '@/components/molecules';
import { EmptyReview, Page } from '@/components/template';
import { nameErrorOf, useReview } from '@/hooks/useReview';
import { useStore } from '@/store';
import { ImportStore } from '@/store/ImportStore';
import { TourStore } from '@/store/TourStore';
import { FloorChoice } from './FloorChoice';

/** Reviews the photo that arrived last, then returns to where it came from. */
export const SceneReview = observer(function SceneReview({ route }) {
	const { t } = useTranslation('importing');
	const { tourId } = route.params;
	const tour = useStore(TourStore, tourId);
	const imports = useStore(ImportStore, tourId);
	const review = useReview(imports, imports.pending.slice(-1));
	const [[scene], [planned]] = [review.scenes, review.plan];
	if (!planned) return <EmptyReview isLoaded={imports.isLoaded} />;

	const replaced = imports.replacedBy(scene);
	const nameError = nameErrorOf(scene);

	return (
		<Page
			title={t(replaced ? 'replaceTitle' : 'reviewTitle')}
			subtitle={scene.fileName}
			actions={
				<>
					<Button
						grow
						title={t('discard')}
						disabled={review.isLeaving}
						onPress={() => review.discard([scene])}
					/>
					<Button
						grow
						tone="action"
						title={t(replaced ? 'replace' : 'save')}
						disabled={review.isLeaving || Boolean(nameError)}
						onPress={review.save}
					/>
				</>
			}
		>
			<PendingSceneView
				imports={imports}
				scene={scene}
				isLeaving={review.isLeaving}
			>
				{replaced ? (
					<Text>{t('replaceText', { name: replaced.name })}</Text>
				) : (
					<>
						<Field
							label={t('name')}
							value={scene.name ?? planned.defaultName}
							placeholder={planned.defaultName}
							error={nameError}
							selectTextOnFocus
							returnKeyType="done"
							onChangeText={name => review.change(scene, { name })}
						/>
						<RoomNames
							taken={imports.namesBeside(scene)}
							onPick={name => review.change(scene, { name })}
						/>
						<FloorChoice
							floors={tour.contents.floors}
							planned={planned}
							onChange={place => review.change(scene, place)}
						/>
					</>
				)}
			</PendingSceneView>
		</Page>
	);
});
