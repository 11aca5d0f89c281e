import { useRef, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/atoms';
import { sizes, space } from '@/theme';
import { SceneCard } from '../SceneCard/SceneCard';
import { Sheet } from '../Sheet/Sheet';
import { styles } from './styles';

/**
 * A sheet of `choices`, each `{scene, note?, tone?, selected?}`. It is shown
 * on mounting, and answers with a scene or null once it has gone.
 */
export function ScenePicker({ title, choices, onAnswer }) {
	const [visible, setVisible] = useState(true);
	const answer = useRef(null);
	const room = Math.min(useWindowDimensions().width, sizes.column);
	const columns = room < 600 ? 2 : 4;
	const width = (room - 2 * space.l - (columns - 1) * space.s) / columns;

	const close = scene => {
		answer.current = scene;
		setVisible(false);
	};

	return (
		<Sheet
			visible={visible}
			title={title}
			scroll={false}
			onClose={() => close(null)}
			onHidden={() => onAnswer(answer.current)}
		>
			<FlatList
				key={columns}
				data={choices}
				numColumns={columns}
				keyExtractor={({ scene }) => scene.id}
				windowSize={5}
				columnWrapperStyle={styles.row}
				contentContainerStyle={styles.grid}
				renderItem={({ item: { scene, note, tone, selected } }) => (
					<SceneCard
						scene={scene}
						selected={selected}
						badge={Boolean(note) && <Badge title={note} tone={tone} />}
						accessibilityHint={note}
						style={{ width }}
						onPress={() => close(scene)}
					/>
				)}
			/>
		</Sheet>
	);
}
