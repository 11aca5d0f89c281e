import { distinctRooms, roomsWithoutPhoto } from '@tours/core/media/items';
import Check from 'lucide-react-native/icons/check';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/atoms';
import { ChipStrip } from '@/components/molecules';

/** The room that the next shots are tagged with. Rooms with a photo are ticked. */
export const RoomChips = observer(function RoomChips({ grid, room, onChange }) {
	const { t } = useTranslation('media');
	// Rooms still to shoot come first, and do not move while being shot.
	const [leading] = useState(grid.missingRooms);
	const rooms = distinctRooms([...leading, t('room.front'), ...grid.rooms]);
	const missing = new Set(roomsWithoutPhoto(rooms, grid.items));
	return (
		<ChipStrip label={t('room.label')}>
			{rooms.map(name => (
				<Chip
					key={name}
					title={name}
					aria-label={
						missing.has(name) ? `${name}, ${t('room.noPhoto')}` : name
					}
					icon={missing.has(name) ? undefined : Check}
					selected={name === room}
					onPress={() => onChange(name === room ? null : name)}
				/>
			))}
		</ChipStrip>
	);
});
