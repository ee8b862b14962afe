import type { InitialState } from '@react-navigation/native';
import type { CodeRequest } from '@shikena/domain/credentials';
import type { ReactElement } from 'react';
import { AskForCodeScreen } from '../screens/AskForCodeScreen';
import { EnterCodeScreen } from '../screens/EnterCodeScreen';
import { NewPasswordScreen } from '../screens/NewPasswordScreen';
import { OpeningScreen } from '../screens/OpeningScreen';
import { OwnDetailsScreen } from '../screens/OwnDetailsScreen';
import { PasswordChangeScreen } from '../screens/PasswordChangeScreen';
import { ResetPinScreen } from '../screens/ResetPinScreen';
import { SetPinScreen } from '../screens/SetPinScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { codeStillAwaited } from '../stores/awaitedCode';
import { Stack } from './stack';

const SET_UP_SCREENS = {
  Opening: OpeningScreen,
  OwnDetails: OwnDetailsScreen,
  NewPassword: NewPasswordScreen,
  SetPin: SetPinScreen,
};

export type SetUpStep = keyof typeof SET_UP_SCREENS;

/** No route carries a password, a PIN or a code. */
export type SignInRoutes = Record<SetUpStep, undefined> & {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  AskForCode: { purpose: 'signIn' | 'reset'; email: string };
  EnterCode: CodeRequest;
  PasswordChange: undefined;
  ResetPin: undefined;
};

export const signedOutScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="AskForCode" component={AskForCodeScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </Stack.Group>
);

export const securityScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="ResetPin" component={ResetPinScreen} />
  </Stack.Group>
);

export function setUpScreen(step: SetUpStep): ReactElement {
  return <Stack.Screen name={step} component={SET_UP_SCREENS[step]} />;
}

/** Someone who left to fetch a code comes back to where it is typed. */
export function signedOutStart(): InitialState | undefined {
  const request = codeStillAwaited();
  return request ? { routes: [{ name: 'Welcome' }, { name: 'EnterCode', params: request }] } : undefined;
}
