import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pager, Text, Touchable } from '@/components/atoms';
import { SceneCard } from '@/components/molecules';
import { styles } from './styles';

export const SceneStrip = observer(function SceneStrip({
	tour,
	strip,
	onOpen,
	onMenu,
}) {
	const { t } = useTranslation('builder');
	const { startSceneId } = tour.contents;

	const card = (scene, number) => (
		<View key={scene.id} style={{ width: strip.cardWidth }}>
			<SceneCard
				scene={scene}
				number={number}
				selected={scene.id === tour.currentSceneId}
				badge={
					scene.id === startSceneId && (
						<View role="img" aria-label={t('scene.isStart')} style={styles.tag}>
							<Icon as={Flag} size={14} />
						</View>
					)
				}
				onPress={() => onOpen(scene.id)}
				onLongPress={() => onMenu(scene)}
			/>
			<Touchable
				aria-label={t('scene.options', { name: scene.name })}
				style={styles.cardMenu}
				onPress={() => onMenu(scene)}
			>
				<View style={styles.tag}>
					<Icon as={Ellipsis} size={14} />
				</View>
			</Touchable>
		</View>
	);

	const contentOf = ({ scenes, firstNumber }) =>
		scenes.length > 0 ? (
			scenes.map((scene, place) => card(scene, firstNumber + place))
		) : (
			<Text color="secondary">{t('floor.empty')}</Text>
		);

	return (
		<View style={{ height: strip.height }}>
			<Pager page={strip.index} onPageChange={strip.showPage}>
				{strip.pages.map((page, index) => (
					<View key={`${page.floorId} ${page.part}`} style={styles.page}>
						{Math.abs(index - strip.index) <= 1 && contentOf(page)}
					</View>
				))}
			</Pager>
		</View>
	);
});
