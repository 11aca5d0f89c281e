import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/atoms';
import { ActionBar, OfflineBanner } from '@/components/molecules';
import { styles } from './styles';

/**
 * The frame of every screen. With `scroll`, the children form a padded,
 * centred column; without it they fill the room between header and `actions`.
 */
export function Page({
	title,
	subtitle,
	back = true,
	onBack,
	headerActions,
	actions,
	scroll = false,
	children,
}) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<SafeAreaView style={styles.page}>
			<KeyboardAvoidingView behavior="padding" style={styles.fill}>
				{title !== undefined && (
					<View style={styles.header}>
						{back && (
							<IconButton
								icon={ArrowLeft}
								label={t('back')}
								onPress={onBack ?? (() => navigation.goBack())}
							/>
						)}
						<View style={[styles.titles, !back && styles.flush]}>
							<Text
								variant={back ? 'heading' : 'title'}
								role="heading"
								numberOfLines={1}
							>
								{title}
							</Text>
							{Boolean(subtitle) && (
								<Text variant="small" color="secondary" numberOfLines={1}>
									{subtitle}
								</Text>
							)}
						</View>
						{headerActions}
					</View>
				)}
				<OfflineBanner />
				{scroll ? (
					<ScrollView
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={styles.column}
					>
						{children}
					</ScrollView>
				) : (
					<View style={styles.fill}>{children}</View>
				)}
				{Boolean(actions) && <ActionBar>{actions}</ActionBar>}
			</KeyboardAvoidingView>
		</SafeAreaView>
	);
}
