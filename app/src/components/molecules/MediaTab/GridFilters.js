import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/atoms';
import { ChipStrip } from '../ChipStrip/ChipStrip';

export const GridFilters = observer(function GridFilters({ grid }) {
	const { t } = useTranslation('media');
	if (grid.filters.length === 1) return null;
	return (
		<ChipStrip label={t('filter.title')}>
			{grid.filters.map(({ key, room }) => (
				<Chip
					key={key}
					title={room ?? t(`filter.${key}`)}
					selected={key === grid.filter.key}
					onPress={() => grid.setFilter(key)}
				/>
			))}
		</ChipStrip>
	);
});
