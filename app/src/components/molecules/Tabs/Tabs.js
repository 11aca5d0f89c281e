import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '@/components/atoms';
import { styles } from './styles';

/** `tabs` are `{key, title}`. They share the width, and scroll when many. */
export function Tabs({ tabs, selectedKey, onSelect, onLongPress, trailing }) {
	return (
		<View style={styles.bar}>
			<ScrollView
				horizontal
				role="tablist"
				showsHorizontalScrollIndicator={false}
				contentContainerStyle={styles.tabs}
			>
				{tabs.map(({ key, title }) => {
					const isSelected = key === selectedKey;
					return (
						<Touchable
							key={key}
							role="tab"
							aria-selected={isSelected}
							onPress={() => onSelect(key)}
							onLongPress={onLongPress && (() => onLongPress(key))}
							style={[styles.tab, isSelected && styles.selected]}
						>
							<Text
								variant="label"
								color={isSelected ? 'ground' : 'ink'}
								numberOfLines={1}
							>
								{title}
							</Text>
						</Touchable>
					);
				})}
			</ScrollView>
			{trailing}
		</View>
	);
}
