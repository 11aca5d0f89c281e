import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './translations';
import { ImagingHost } from '@/components/atoms';
import { DialogHost, LaunchGate } from '@/components/template';
import { AppStack } from '@/navigators/AppStack';
import { queryClient } from '@/services/queryClient';

export function App() {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<QueryClientProvider client={queryClient}>
					<StatusBar barStyle="dark-content" />
					<LaunchGate>
						<AppStack />
					</LaunchGate>
					<DialogHost />
					<ImagingHost />
				</QueryClientProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
