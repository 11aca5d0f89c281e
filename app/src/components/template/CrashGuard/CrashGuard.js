import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { Page } from '../Page/Page';

function Crashed({ onRetry }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<Page
			title={t('welcome:name')}
			back={navigation.canGoBack()}
			actions={
				<Button grow tone="action" title={t('retry')} onPress={onRetry} />
			}
		>
			<EmptyState
				icon={TriangleAlert}
				title={t('crashed')}
				text={t('crashedText')}
			/>
		</Page>
	);
}

/** Keeps an error in one screen from closing the app, and the backup with it. */
export class CrashGuard extends Component {
	state = { hasCrashed: false };

	static getDerivedStateFromError() {
		return { hasCrashed: true };
	}

	render() {
		if (!this.state.hasCrashed) return this.props.children;
		return <Crashed onRetry={() => this.setState({ hasCrashed: false })} />;
	}
}
