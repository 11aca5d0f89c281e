import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Badge, Button, Text } from '@/components/atoms';
import { Page } from '@/components/template';
import { styles } from './styles';

export function Welcome({ navigation }) {
	const { t } = useTranslation('welcome');
	return (
		<Page
			actions={
				<>
					<Button
						grow
						title={t('signIn')}
						onPress={() => navigation.navigate('SignIn')}
					/>
					<Button
						grow
						tone="action"
						title={t('explore')}
						onPress={() => navigation.navigate('Sample')}
					/>
				</>
			}
		>
			<ScrollView contentContainerStyle={styles.page}>
				<View style={styles.cover}>
					<Image
						accessibilityLabel={t('cover')}
						source={require('../../../assets/sample/cover.jpg')}
						style={styles.picture}
					/>
					<Badge tone="ink" title={t('rendered')} />
				</View>
				<View style={styles.words}>
					<Text variant="display" role="heading">
						{t('name')}
					</Text>
					<Text>{t('pitch')}</Text>
				</View>
			</ScrollView>
		</Page>
	);
}
