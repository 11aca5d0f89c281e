import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reaction } from 'mobx';
import { Chip, IconButton, Text, Touchable } from '@/components/atoms';
import { useStore } from '@/store';
import { PresetStore } from '@/store/PresetStore';
import { styles } from './styles';

function Option({ title, detail, isChosen, onPress, trailing }) {
	return (
		<View style={[styles.option, isChosen && styles.chosen]}>
			<Touchable
				role="radio"
				aria-checked={isChosen}
				aria-label={`${title}, ${detail}`}
				onPress={onPress}
				style={styles.choice}
			>
				<View style={styles.radio}>
					{isChosen && <View style={styles.dot} />}
				</View>
				<View style={styles.words}>
					<Text variant="strong">{title}</Text>
					<Text variant="small" color="secondary">
						{detail}
					</Text>
				</View>
			</Touchable>
			{trailing}
		</View>
	);
}

/** The originals and each preset. `note` stands under the list. */
export const PresetChoice = observer(function PresetChoice({
	presetId,
	onChange,
	note,
}) {
	const { t } = useTranslation('media');
	const navigation = useNavigation();
	const presets = useStore(PresetStore);
	// A preset that was just made or edited is the one wanted.
	useEffect(
		() =>
			reaction(
				() => presets.lastEdited,
				({ id }) => onChange(id),
			),
		[presets, onChange],
	);

	const detailOf = preset =>
		[
			t('preset.pixels', preset),
			preset.maxMegabytes && t('preset.bytes', preset),
			preset.maxPhotos && t('preset.count', preset),
		]
			.filter(Boolean)
			.join(', ');
	const edit = id => navigation.navigate('PresetEditor', { presetId: id });

	return (
		<View style={styles.section}>
			<View style={styles.heading}>
				<Text variant="label" role="heading">
					{t('pack.size')}
				</Text>
				<Chip icon={Plus} title={t('preset.new')} onPress={() => edit()} />
			</View>
			<View
				role="radiogroup"
				aria-label={t('pack.size')}
				style={styles.options}
			>
				<Option
					title={t('pack.originals')}
					detail={t('pack.originalsDetail')}
					isChosen={presetId === null}
					onPress={() => onChange(null)}
				/>
				{presets.all.map(preset => (
					<Option
						key={preset.id}
						title={preset.name}
						detail={detailOf(preset)}
						isChosen={preset.id === presetId}
						onPress={() => onChange(preset.id)}
						trailing={
							<IconButton
								icon={Pencil}
								label={t('preset.edit', preset)}
								onPress={() => edit(preset.id)}
							/>
						}
					/>
				))}
			</View>
			{note}
		</View>
	);
});
