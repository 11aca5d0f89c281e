import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { sizes } from '@/theme';
import { captionBoxes, pinReach } from './drawing';
import { styles } from './styles';

/** The middle of each proposed link, as a button. */
export function ProposalButtons({ proposed, onPress }) {
	const { t } = useTranslation('builder');
	return proposed.map(({ id, from, to }) => {
		const left = (from.x + to.x - sizes.target) / 2;
		const top = (from.y + to.y - sizes.target) / 2;
		return (
			<Touchable
				key={id}
				aria-label={t('map.proposal', { from: from.name, to: to.name })}
				onPress={() => onPress(id)}
				style={[styles.pin, { left, top }]}
			/>
		);
	});
}

/** The far end of each proposed link to another floor, as a button. */
export function StairButtons({ stairs, onPress }) {
	const { t } = useTranslation('builder');
	const half = sizes.target / 2;
	return stairs.map(({ id, from, name, icon, x, y }) => (
		<Touchable
			key={id}
			aria-label={t('map.stairs', { from: from.name, to: name })}
			onPress={() => onPress(id)}
			style={[styles.pin, { left: x - half, top: y - half }]}
		>
			<View style={styles.stairs}>
				<Icon as={icon} size={16} />
			</View>
		</Touchable>
	));
}

/** The numbers and names on the pins, as buttons. */
export function PinButtons({
	pins,
	proposed,
	stairs,
	radius,
	box,
	sceneId,
	onPress,
}) {
	const { t } = useTranslation('builder');
	const captions = captionBoxes({ pins, proposed, stairs, radius, box });
	const targetAt = (x, y) => {
		const half = pinReach({ x, y }, proposed, radius);
		return { left: x - half, top: y - half, width: 2 * half, height: 2 * half };
	};
	return pins.flatMap(({ id, x, y, name, number, icons }) => [
		captions.has(id) && (
			<View
				key={`${id} name`}
				aria-hidden
				style={[styles.caption, captions.get(id)]}
			>
				{icons.map((icon, index) => (
					<Icon key={index} as={icon} size={12} />
				))}
				<Text allowFontScaling={false} numberOfLines={1} style={styles.name}>
					{name}
				</Text>
			</View>
		),
		<Touchable
			key={id}
			aria-label={t('map.pin', { name })}
			onPress={() => onPress(id)}
			style={[styles.pin, targetAt(x, y)]}
		>
			<Text
				allowFontScaling={false}
				color={id === sceneId ? 'ground' : 'ink'}
				style={[styles.number, { fontSize: Math.min(13, radius) }]}
			>
				{number}
			</Text>
		</Touchable>,
	]);
}
