import type { ReactElement } from 'react';
import { SetPinScreen } from '../screens/SetPinScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Stack } from './stack';

export type SignInRoutes = { Welcome: undefined; SignUp: undefined; SignIn: undefined; SetPin: undefined };

export const signedOutScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
  </Stack.Group>
);

export const firstPinScreen: ReactElement = <Stack.Screen name="SetPin" component={SetPinScreen} />;
