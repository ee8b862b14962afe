import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { WithPhoneNotices } from '../components/Notices/WithPhoneNotices';
import { usePushTokenFollowing } from '../hooks/pushToken';
import { useHomeKeptFresh } from '../hooks/useHome';
import { useSetUpStep } from '../hooks/useSetUpStep';
import { useDoor, useSession } from '../stores/session';
import type { Colours } from '../theme/colours';
import { useColours } from '../theme/useColours';
import { purchaseScreens } from './purchaseScreens';
import { securityScreens, setUpScreen, signedOutScreens, signedOutStart } from './signInScreens';
import { Stack } from './stack';
import { supportScreens } from './supportScreens';
import { Tabs } from './Tabs';

const OWN_HEADERS = { headerShown: false };

function navigationTheme({ scheme, backdrop, solid, edge, ink }: Colours): Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: ink.brand,
      background: backdrop[0],
      card: solid,
      text: ink.plain,
      border: edge,
    },
  };
}

function SignedOutStack(): ReactNode {
  return <Stack.Navigator screenOptions={OWN_HEADERS}>{signedOutScreens}</Stack.Navigator>;
}

function SignedInStack(): ReactNode {
  const step = useSetUpStep(useHomeKeptFresh().data?.profile);
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      {step ? (
        setUpScreen(step)
      ) : (
        <>
          <Stack.Screen
            name="Tabs"
            component={Tabs}
            layout={({ children }) => <WithPhoneNotices>{children}</WithPhoneNotices>}
          />
          {purchaseScreens}
          {securityScreens}
          {supportScreens}
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const entering = useDoor((door) => door.entering);
  const userId = useSession((session) => (entering ? null : session.userId));
  usePushTokenFollowing(userId);
  return (
    // The key drops one user's routes, and the drafts in them, before the next signs in.
    <NavigationContainer
      key={userId}
      initialState={userId ? undefined : signedOutStart()}
      theme={navigationTheme(useColours())}
      documentTitle={{ enabled: false }}
    >
      {userId ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
