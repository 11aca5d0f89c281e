import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/atoms';
import { styles } from './styles';

export function Offers({ offers, selectedId, onSelect }) {
	const { t } = useTranslation('paywall');
	return (
		<View role="radiogroup" style={styles.offers}>
			{offers.map(({ id, priceText }) => {
				const isSelected = id === selectedId;
				const color = isSelected ? 'ground' : 'ink';
				return (
					<Touchable
						key={id}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onSelect(id)}
						style={[styles.offer, isSelected && styles.selected]}
					>
						<Text variant="heading" color={color}>
							{t(id)}
						</Text>
						<Text variant="strong" color={color}>
							{t(`${id}Price`, { price: priceText })}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
