import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/atoms';
import { Row } from '@/components/molecules';
import { copy, roomLink } from './links';
import { styles } from './styles';

export function Visits({ scenes, status: { visits, rooms }, url }) {
	const { t } = useTranslation('publish');
	// A link to a room added since would open the first room.
	const published = scenes.filter(({ id }) => id in rooms);
	return (
		<View style={styles.group}>
			<Text variant="heading" role="heading">
				{t('visits', { count: visits })}
			</Text>
			<Text variant="small" color="secondary">
				{t('roomsHint')}
			</Text>
			<View>
				{published.map(({ id, name }) => (
					<Row
						key={id}
						title={name}
						detail={t('seen', { count: rooms[id] ?? 0 })}
						trailing={<Icon as={Link} size={18} />}
						onPress={() => copy(roomLink(url, id), t('copied'))}
					/>
				))}
			</View>
		</View>
	);
}
