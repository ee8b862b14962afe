import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHomeKeptFresh } from '../hooks/useHome';
import { useSession } from '../stores/session';
import type { Colours } from '../theme/colours';
import { useColours } from '../theme/useColours';
import { purchaseScreens } from './purchaseScreens';
import { firstPinScreen, signedOutScreens } from './signInScreens';
import { Stack } from './stack';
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
  const lacksPin = useHomeKeptFresh().data?.profile.hasPin === false;
  return (
    <Stack.Navigator screenOptions={OWN_HEADERS}>
      {lacksPin ? (
        firstPinScreen
      ) : (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          {purchaseScreens}
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const userId = useSession((session) => session.userId);
  return (
    // The key drops one user's routes, and the drafts in them, before the next signs in.
    <NavigationContainer key={userId} theme={navigationTheme(useColours())} documentTitle={{ enabled: false }}>
      {userId ? <SignedInStack /> : <SignedOutStack />}
    </NavigationContainer>
  );
}
