import { imageKeyOf } from '@tours/core/records';
import { STEEPEST_STILL, stillFrame } from '@tours/core/stills';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { saveStill } from '@/editing/saveStill';
import { notify, notifyError } from '@/services/dialogs';
import { useWorkspace } from '@/store';
import { PresetStore } from '@/store/PresetStore';

export const StillPanel = observer(function StillPanel({ tour, finisher }) {
	const { t } = useTranslation('finishing');
	const workspace = useWorkspace();
	const [isSaving, setIsSaving] = useState(false);
	const { scene, view } = finisher;
	if (!scene || !view) return null;

	const preset = workspace.store(PresetStore).chosen;
	const frame = stillFrame(scene, view);
	const { width, height } = frame;
	const isSteep = Math.abs(view.pitch) > STEEPEST_STILL;
	const isSmall =
		preset && width < preset.longSide && height < preset.shortSide;

	async function save() {
		setIsSaving(true);
		try {
			await saveStill(workspace, tour.contents, scene, frame);
			notify(t('still.saved', { name: scene.name }));
		} catch (error) {
			notifyError(error);
		} finally {
			setIsSaving(false);
		}
	}

	return (
		<>
			<Text variant="small">{t('still.size', { width, height })}</Text>
			{isSteep ? (
				<Notice tone="attention" text={t('still.steep')} />
			) : (
				isSmall && (
					<Notice
						tone="attention"
						text={t('still.small', {
							name: preset.name,
							width: preset.longSide,
							height: preset.shortSide,
						})}
					/>
				)
			)}
			<Button
				tone="action"
				title={t('still.save')}
				busy={isSaving}
				disabled={isSteep || !tour.pictures[imageKeyOf('scene', scene)]}
				onPress={save}
			/>
		</>
	);
});
