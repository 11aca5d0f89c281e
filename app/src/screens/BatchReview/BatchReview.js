import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, IconButton, Switch } from '@/components/atoms';
import { PendingSceneView, RoomNames } from '@/components/molecules';
import { EmptyReview, Page } from '@/components/template';
import { nameErrorOf, useReview } from '@/hooks/useReview';
import { useStore } from '@/store';
import { ImportStore } from '@/store/ImportStore';
import { BatchStrip } from './BatchStrip';
import { styles } from './styles';

/** One review for many photos: a tap names the room and shows the next. */
export const BatchReview = observer(function BatchReview({ route }) {
	const { t } = useTranslation('importing');
	const imports = useStore(ImportStore, route.params.tourId);
	const review = useReview(imports, imports.batch);
	const { scenes, plan } = review;
	const [chosen, setChosen] = useState(null);
	if (plan.length === 0) return <EmptyReview isLoaded={imports.isLoaded} />;

	// A review that was cut short resumes at its first unnamed photo.
	const resumeAt = Math.max(
		0,
		scenes.findIndex(({ name }) => !name),
	);
	const index = Math.min(chosen ?? resumeAt, scenes.length - 1);
	const [scene, planned] = [scenes[index], plan[index]];

	function name(text, step) {
		setChosen(index + step);
		review.change(scene, { name: text });
	}

	async function leaveOut() {
		const next = scenes[index + 1];
		const isGone = await review.discard([scene]);
		// The floor that it started now starts one photo later.
		if (isGone && scene.startsFloor && next) {
			review.change(next, { startsFloor: true });
		}
	}

	function save() {
		const invalid = scenes.findIndex(nameErrorOf);
		if (invalid >= 0) setChosen(invalid);
		else review.save();
	}

	return (
		<Page
			title={t('batchTitle')}
			subtitle={t('position', {
				number: index + 1,
				total: scenes.length,
				floor: planned.floorName,
			})}
			actions={
				<>
					<Button
						title={t('discard')}
						aria-label={t('discardAll')}
						disabled={review.isLeaving}
						onPress={() => review.discard(scenes)}
					/>
					<Button
						grow
						tone="action"
						title={t('saveAll', { count: scenes.length })}
						disabled={review.isLeaving}
						onPress={save}
					/>
				</>
			}
		>
			<PendingSceneView
				imports={imports}
				scene={scene}
				isLeaving={review.isLeaving}
				strip={<BatchStrip plan={plan} index={index} onChoose={setChosen} />}
			>
				<View style={styles.nameRow}>
					<Field
						hideLabel
						label={t('name')}
						value={scene.name ?? ''}
						placeholder={t('namePlaceholder', { name: planned.defaultName })}
						error={nameErrorOf(scene)}
						returnKeyType="next"
						onChangeText={text => name(text, 0)}
						onSubmitEditing={() => setChosen(index + 1)}
						style={styles.name}
					/>
					<IconButton
						icon={Trash}
						tone="plain"
						label={t('leaveOut')}
						onPress={leaveOut}
					/>
				</View>
				<RoomNames
					taken={imports.namesBeside(scene)}
					onPick={text => name(text, 1)}
				/>
				<Switch
					label={t('startsFloor')}
					value={scene.startsFloor}
					onValueChange={startsFloor => review.change(scene, { startsFloor })}
				/>
			</PendingSceneView>
		</Page>
	);
});
