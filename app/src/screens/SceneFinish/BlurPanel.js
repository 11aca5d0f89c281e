import { changeMark, deleteMark } from '@tours/core/edits/finishing';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Slider, Text } from '@/components/atoms';
import { attempt } from '@/editing/commands';
import { styles } from './styles';

export const BlurPanel = observer(function BlurPanel({ tour, finisher }) {
	const { t } = useTranslation('finishing');
	const { blur, blurs, trial } = finisher;
	const mark = { type: 'blur', id: blur?.id };
	const radius = trial?.radius ?? blur?.radius;
	return (
		<>
			{blur ? (
				<Slider
					label={t('blur.size', { number: blurs.indexOf(blur) + 1 })}
					value={radius}
					valueText={t('degrees', { value: 2 * radius })}
					min={1}
					max={45}
					step={0.5}
					onChange={next =>
						finisher.set({ trial: { blurId: blur.id, radius: next } })
					}
					onCommit={next =>
						finisher.commit(changeMark, { ...mark, radius: next })
					}
				/>
			) : (
				<Text variant="small">{t('blur.hint')}</Text>
			)}
			<View style={styles.buttons}>
				{blur && (
					<Button
						grow
						title={t('remove')}
						onPress={() => attempt(tour, deleteMark, mark)}
					/>
				)}
				<Button
					grow
					tone="action"
					title={t('blur.add')}
					onPress={() => finisher.markAt()}
				/>
			</View>
		</>
	);
});
