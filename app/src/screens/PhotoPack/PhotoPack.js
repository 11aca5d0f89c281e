import { numberedNames } from '@tours/core/media/fileNames';
import { checkAgainstPreset } from '@tours/core/media/presets';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Spinner, Switch, Text } from '@/components/atoms';
import { EmptyState, HandOverProgress, Notice } from '@/components/molecules';
import { Page } from '@/components/template';
import { useMediaWords } from '@/hooks/useMediaWords';
import { messageOf, notifyError } from '@/services/dialogs';
import { useStore, useWorkspace } from '@/store';
import { HandOverStore } from '@/store/HandOverStore';
import { MediaGridStore } from '@/store/MediaGridStore';
import { MediaStore } from '@/store/MediaStore';
import { PresetStore } from '@/store/PresetStore';
import { PresetChoice } from './PresetChoice';
import { styles } from './styles';

/** The selection, else what the grid shows; with no property, everything. */
function useItems(propertyId) {
	const workspace = useWorkspace();
	const grid = propertyId && workspace.store(MediaGridStore, propertyId);
	const [items, setItems] = useState(
		() => grid && (grid.isSelecting ? grid.selected : grid.shown),
	);
	useEffect(() => {
		if (grid) return;
		workspace.store(MediaStore).loadAll().then(setItems, notifyError);
	}, [grid, workspace]);
	return { items, grid };
}

const PackForm = observer(function PackForm({ items, isKeeping, onShared }) {
	const { t } = useTranslation('media');
	const words = useMediaWords();
	const presets = useStore(PresetStore);
	const handOver = useStore(HandOverStore);
	// Someone saving everything wants full size, whatever the last pack used.
	const [presetId, setPresetId] = useState(
		isKeeping ? null : presets.saved.presetId,
	);
	const [asZip, setAsZip] = useState(presets.saved.asZip);
	const [removeLocation, setRemoveLocation] = useState(true);
	const [withCaptions, setWithCaptions] = useState(false);
	const [error, setError] = useState(null);
	useEffect(() => () => handOver.cancel(), [handOver]);

	const preset = presets.get(presetId);
	const photos = items.filter(({ type }) => type === 'photo');
	const findings = preset ? checkAgainstPreset(photos, preset) : [];

	async function share() {
		setError(null);
		if (!isKeeping) await presets.change({ presetId, asZip });
		const keepLocation = !preset && !removeLocation;
		const options = { preset, asZip, keepLocation, withCaptions };
		if (await handOver.share(items, options)) onShared();
	}

	return (
		<Page
			scroll
			title={t('pack.title')}
			subtitle={words.count(items)}
			actions={
				<>
					{error && (
						<Notice tone="danger" text={messageOf(error)} style={styles.wide} />
					)}
					<HandOverProgress>
						<Button
							grow
							tone="action"
							title={t('share')}
							onPress={() => share().catch(setError)}
						/>
					</HandOverProgress>
				</>
			}
		>
			{photos.length < items.length && (
				<Notice
					tone="attention"
					text={[t('pack.videoNote'), asZip && t('pack.videoBeside')]
						.filter(Boolean)
						.join(' ')}
				/>
			)}
			<PresetChoice
				presetId={preset?.id ?? null}
				onChange={setPresetId}
				note={
					preset ? (
						<>
							{findings.map(({ code, count }) => (
								<Notice
									key={code}
									tone="attention"
									text={t(`pack.${code}`, { ...preset, count })}
								/>
							))}
							<Text variant="small" color="secondary">
								{t('pack.presetNote')}
								{findings.length === 0 && ` ${t('pack.checked')}`}
							</Text>
						</>
					) : (
						<Switch
							label={t('pack.removeLocation')}
							hint={t(removeLocation ? 'pack.removedHint' : 'pack.keptHint')}
							value={removeLocation}
							onValueChange={setRemoveLocation}
						/>
					)
				}
			/>
			<Switch
				label={t('pack.zip')}
				hint={t('pack.zipHint')}
				value={asZip}
				onValueChange={setAsZip}
			/>
			{asZip && items.some(({ caption }) => caption) && (
				<Switch
					label={t('pack.captions')}
					hint={t('pack.captionsHint')}
					value={withCaptions}
					onValueChange={setWithCaptions}
				/>
			)}
			{!isKeeping && (
				<Text variant="small" color="secondary">
					{t('pack.names', { names: words.some(numberedNames(items)) })}
				</Text>
			)}
		</Page>
	);
});

export const PhotoPack = observer(function PhotoPack({ navigation, route }) {
	const { t } = useTranslation('media');
	const { items, grid } = useItems(route.params?.propertyId);
	const presets = useStore(PresetStore);

	if (!items?.length || !presets.isLoaded) {
		return (
			<Page title={t('pack.title')}>
				{items?.length === 0 ? (
					<EmptyState title={t('emptyTitle')} />
				) : (
					<Spinner />
				)}
			</Page>
		);
	}
	const onShared = () => {
		grid?.stopSelecting();
		if (navigation.isFocused()) navigation.goBack();
	};
	return <PackForm items={items} isKeeping={!grid} onShared={onShared} />;
});
