import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slider, Switch } from '@/components/atoms';
import { space } from '@/theme';

const REACH = 20;
const BOUNDS = { pitch: 90, roll: 180 };

/**
 * The levelling switch and its two adjustments, for a scene's `pitch`, `roll`
 * and `levelled`. `onChange` follows the finger; `onCommit` fires once a change.
 */
export function Levelling({ scene, onChange, onCommit }) {
	const { t } = useTranslation('importing');
	// The sliders reach either way from where they start, so they stay fine.
	const [start] = useState(scene);
	const levelled = scene.levelled !== false;

	const slider = axis => {
		const value = scene[axis] ?? 0;
		const centre = Math.round(start[axis] ?? 0);
		return (
			<Slider
				label={t(`level.${axis}`)}
				value={value}
				valueText={t('level.degrees', { value: value.toFixed(1) })}
				min={Math.max(-BOUNDS[axis], Math.min(centre - REACH, value))}
				max={Math.min(BOUNDS[axis], Math.max(centre + REACH, value))}
				step={0.1}
				onChange={next => onChange?.({ [axis]: next })}
				onCommit={next => onCommit({ [axis]: next })}
			/>
		);
	};

	return (
		<View style={{ gap: space.s }}>
			<Switch
				label={t('level.switch')}
				hint={t(
					start.pitch || start.roll ? 'level.hint' : 'level.hintUntilted',
				)}
				value={levelled}
				onValueChange={next => onCommit({ levelled: next })}
			/>
			{levelled && slider('pitch')}
			{levelled && slider('roll')}
		</View>
	);
}
