import Check from 'lucide-react-native/icons/check';
import Ruler from 'lucide-react-native/icons/ruler';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/atoms';
import { notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { SceneImageStore } from '@/store/SceneImageStore';
import { Levelling } from '../Levelling/Levelling';
import { Notice } from '../Notice/Notice';
import { Panorama } from '../Panorama/Panorama';
import { describeAlone } from './describeAlone';
import { styles } from './styles';

/**
 * A 360° look at a pending scene, with its warnings and levelling. The
 * children are the review's controls: below it, or beside it on a wide screen.
 */
export const PendingSceneView = observer(function PendingSceneView({
	imports,
	scene,
	isLeaving,
	strip,
	children,
}) {
	const { t } = useTranslation('importing');
	const { width, height } = useWindowDimensions();
	const images = useStore(SceneImageStore);
	const [isLevelling, setIsLevelling] = useState(false);
	const tour = useMemo(() => describeAlone(scene), [scene]);
	const pictures = useMemo(
		() => ({ [scene.imageHash]: images.pictureOf(scene.imageHash) }),
		[images, scene.imageHash],
	);

	// A scene that has just been saved is not its own duplicate.
	const twin = !isLeaving && imports.twinOf(scene);
	const warnings = [
		...scene.warnings.map(code => t(`warnings.${code}`)),
		...(twin ? [t('duplicate', { name: twin.name || twin.fileName })] : []),
	];
	const isWide = width > height;

	return (
		<View style={[styles.room, isWide && styles.sideBySide]}>
			<View style={styles.look}>
				<Panorama
					mode="edit"
					tour={tour}
					pictures={pictures}
					sceneId={scene.id}
				/>
				<Chip
					icon={isLevelling ? Check : Ruler}
					title={t(isLevelling ? 'level.close' : 'level.open')}
					onPress={() => setIsLevelling(!isLevelling)}
					style={styles.levelButton}
				/>
			</View>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				style={[styles.panel, isWide ? styles.beside : styles.below]}
			>
				{warnings.map(text => (
					<Notice key={text} tone="attention" text={text} />
				))}
				{strip}
				<View style={styles.controls}>
					{isLevelling ? (
						<Levelling
							key={scene.id}
							scene={scene}
							onChange={tilt => imports.preview(scene.id, tilt)}
							onCommit={tilt =>
								imports.change(scene.id, tilt).catch(notifyError)
							}
						/>
					) : (
						children
					)}
				</View>
			</ScrollView>
		</View>
	);
});
