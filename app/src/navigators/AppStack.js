import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { CrashGuard } from '@/components/template';
import * as screens from '@/screens';
import { useAccount, WorkspaceContext } from '@/store';
import { SyncStore } from '@/store/SyncStore';
import { colors } from '@/theme';

const Stack = createStackNavigator();

const guestOnly = ['Welcome', 'SignIn'];
const forEveryone = ['Sample', 'Paywall'];

const theme = {
	...DefaultTheme,
	colors: { ...DefaultTheme.colors, background: colors.ground },
};

const screenOptions = {
	headerShown: false,
	cardStyle: { flex: 1 },
	// A swipe from the edge would fight the drag of a panorama or a map.
	gestureResponseDistance: 16,
};

const guarded = ({ children }) => <CrashGuard>{children}</CrashGuard>;

function firstRoutes({ workspace, nextRoute, error }) {
	if (workspace)
		return [{ name: 'Properties' }, nextRoute && { name: nextRoute }];
	const signIn = { name: 'SignIn', params: { afterError: true } };
	return [{ name: 'Welcome' }, error && signIn];
}

function Routes({ account, workspace }) {
	const [initialState] = useState(() => ({
		routes: firstRoutes(account).filter(Boolean),
	}));
	const isOffered = name =>
		forEveryone.includes(name) || guestOnly.includes(name) === !workspace;
	const noteOpenTour = ({ routes }) =>
		workspace
			?.store(SyncStore)
			.set({ openTourId: routes.at(-1).params?.tourId ?? null });

	return (
		<WorkspaceContext value={workspace}>
			<NavigationContainer
				theme={theme}
				initialState={initialState}
				documentTitle={{ enabled: false }}
				onStateChange={noteOpenTour}
			>
				<Stack.Navigator screenOptions={screenOptions} screenLayout={guarded}>
					{Object.entries(screens)
						.filter(([name]) => isOffered(name))
						.map(([name, component]) => (
							<Stack.Screen key={name} name={name} component={component} />
						))}
				</Stack.Navigator>
			</NavigationContainer>
		</WorkspaceContext>
	);
}

/** Each account gets a stack of its own, so no screen outlives a sign-out. */
export const AppStack = observer(function AppStack() {
	const account = useAccount();
	const { workspace } = account;
	return (
		<Routes key={workspace?.userId} account={account} workspace={workspace} />
	);
});
