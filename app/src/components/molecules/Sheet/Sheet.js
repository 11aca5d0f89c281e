import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import {
	KeyboardAvoidingView,
	ScrollView,
	useWindowDimensions,
	View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/atoms';
import { styles } from './styles';

/**
 * A panel that rises from the bottom. `onHidden` fires once it has gone: iOS
 * cannot present a picker, a share sheet or another Sheet before then.
 */
export function Sheet({
	visible,
	title,
	onClose,
	onHidden,
	actions,
	scroll = true,
	children,
}) {
	const { t } = useTranslation();
	const { top, bottom } = useSafeAreaInsets();
	const { width, height } = useWindowDimensions();
	return (
		<Modal
			isVisible={visible}
			deviceWidth={width}
			deviceHeight={height}
			onBackdropPress={onClose}
			onBackButtonPress={onClose}
			onModalHide={onHidden}
			animationInTiming={150}
			animationOutTiming={100}
			backdropTransitionInTiming={150}
			backdropTransitionOutTiming={1}
			backdropOpacity={0.5}
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			style={styles.modal}
		>
			{/* Modal's `avoidKeyboard` is iOS only, and an edge-to-edge Android window keeps its size. */}
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.room, { marginTop: top }]}
			>
				<View style={[styles.sheet, { paddingBottom: bottom }]}>
					<View style={styles.header}>
						<Text variant="heading" role="heading" style={styles.title}>
							{title}
						</Text>
						<IconButton icon={X} label={t('close')} onPress={onClose} />
					</View>
					{scroll ? (
						<ScrollView
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={[styles.body, !actions && styles.last]}
						>
							{children}
						</ScrollView>
					) : (
						children
					)}
					{actions && <View style={styles.actions}>{actions}</View>}
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}
