import { setTripodCover } from '@tours/core/edits/finishing';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Slider, Switch } from '@/components/atoms';

const USUAL_RADIUS = 20;

export const TripodPanel = observer(function TripodPanel({ tour, finisher }) {
	const { t } = useTranslation('finishing');
	const radius = finisher.trial?.tripodCover ?? tour.contents.tour.tripodCover;
	const save = next => finisher.commit(setTripodCover, { radius: next });
	return (
		<>
			<Switch
				label={t('tripod.switch')}
				hint={t('tripod.hint')}
				value={Boolean(radius)}
				onValueChange={isOn => save(isOn ? USUAL_RADIUS : null)}
			/>
			{Boolean(radius) && (
				<Slider
					label={t('tripod.size')}
					value={radius}
					valueText={t('degrees', { value: 2 * radius })}
					min={5}
					max={60}
					onChange={tripodCover => finisher.set({ trial: { tripodCover } })}
					onCommit={save}
				/>
			)}
		</>
	);
});
