import { can } from '@eqi/core/permissions';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SiteGate } from '../components/home/SiteGate.js';
import { DialogHost } from '../components/Modal/DialogHost.js';
import { ScreenBoundary } from '../components/ui/ScreenBoundary.js';
import { TapShield } from '../components/ui/TapShield.js';
import { useSession } from '../context/SessionContext.js';
import { useMember, WorkspaceProvider } from '../context/WorkspaceContext.js';
import { useConflictPrompt } from '../hooks/useConflictPrompt.js';
import { useInterruptedPhotos } from '../hooks/useDraftPhotos.js';
import { useMustChooseSite } from '../hooks/useSites.js';
import { SCREENS } from './screens.js';
import { SignInScreen } from './SignInScreen.js';
import { SiteSelectScreen } from './SiteSelectScreen.js';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: () => 'Equipment Inspection' };

// In a browser each screen gets an address, so that Back and a reload stay inside the app.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.keys(SCREENS).map((name) => [name, name === 'Home' ? '' : name])),
  },
};

// Screens that need the server fail at once and say so, instead of waiting for a network.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

const withBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
const withSiteGate = ({ children }) => withBoundary({ children: <SiteGate>{children}</SiteGate> });

/** Holds one user's answers from the server, and goes with them. */
function ServerData({ children }) {
  const [client] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }));
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function OnlyScreen({ name, component }) {
  return (
    <NavigationContainer documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={name} component={component} layout={withBoundary} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SiteScreens() {
  const member = useMember();
  const navigation = useNavigationContainerRef();
  const [routeName, setRouteName] = useState(null);
  const trackRoute = () => setRouteName(navigation.getCurrentRoute().name);
  useConflictPrompt(navigation, routeName);
  useInterruptedPhotos();
  return (
    <NavigationContainer
      ref={navigation}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={trackRoute}
      onStateChange={trackRoute}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS)
          .filter(([, { action }]) => !action || can(member, action))
          .map(([name, { component, needsNoSite }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={needsNoSite ? withBoundary : withSiteGate}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedIn() {
  return useMustChooseSite() ? (
    <OnlyScreen name="SiteSelect" component={SiteSelectScreen} />
  ) : (
    <SiteScreens />
  );
}

export function Navigator() {
  const { token } = useSession();
  if (!token) {
    return (
      <ServerData>
        <OnlyScreen name="SignIn" component={SignInScreen} />
      </ServerData>
    );
  }
  return (
    <WorkspaceProvider key={token}>
      <ServerData>
        <SignedIn />
        <TapShield />
        <DialogHost />
      </ServerData>
    </WorkspaceProvider>
  );
}
