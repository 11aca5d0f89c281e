import ArrowUp from 'lucide-react-native/icons/arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/atoms';
import { SceneThumbnail } from '@/components/molecules';
import { ITEM_STEP, styles } from './styles';

const layoutOf = (_, index) => ({
	index,
	length: ITEM_STEP,
	offset: ITEM_STEP * index,
});

/** The batch in order. It keeps the photo just named in sight. */
export function BatchStrip({ plan, index, onChoose }) {
	const { t } = useTranslation('importing');
	const list = useRef(null);

	useEffect(() => {
		list.current.scrollToOffset({ offset: Math.max(0, index - 1) * ITEM_STEP });
	}, [index]);

	const renderItem = ({ item, index: at }) => (
		<Touchable
			role="tab"
			aria-selected={at === index}
			aria-label={t('stripItem', { number: at + 1, name: item.name })}
			onPress={() => onChoose(at)}
			style={[styles.item, at === index && styles.current]}
		>
			<SceneThumbnail scene={item} />
			<View style={styles.marks}>
				{item.startsFloor && <Mark icon={ArrowUp} />}
				{item.warnings.length > 0 && <Mark icon={TriangleAlert} />}
			</View>
			<Text
				variant="small"
				numberOfLines={1}
				color={at === index ? 'ground' : 'ink'}
				style={styles.caption}
			>
				{item.name}
			</Text>
		</Touchable>
	);

	return (
		<FlatList
			ref={list}
			horizontal
			role="tablist"
			data={plan}
			extraData={index}
			renderItem={renderItem}
			getItemLayout={layoutOf}
			windowSize={5}
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.strip}
		/>
	);
}

const Mark = ({ icon }) => (
	<View style={styles.mark}>
		<Icon as={icon} size={16} />
	</View>
);
