import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
	return (
		<Modal
			isVisible={visible}
			onBackdropPress={onClose}
			onBackButtonPress={onClose}
			onModalHide={onHidden}
			animationInTiming={150}
			animationOutTiming={100}
			backdropTransitionInTiming={150}
			backdropTransitionOutTiming={1}
			backdropOpacity={0.5}
			avoidKeyboard
			supportedOrientations={['portrait', 'landscape']}
			aria-label={title}
			style={[styles.modal, { marginTop: top }]}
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
						contentContainerStyle={styles.body}
					>
						{children}
					</ScrollView>
				) : (
					children
				)}
				{actions && <View style={styles.actions}>{actions}</View>}
			</View>
		</Modal>
	);
}
