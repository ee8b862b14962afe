import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../mobile/App';
import { leaveAccount } from '../../mobile/src/hooks/account';
import { newCustomer, type Customer, type CustomerOptions } from '../support/customer.ts';
import { randomPhone } from '../support/random.ts';

afterEach(() => act(() => leaveAccount()));

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

export function moveAppTo(state: 'active' | 'background'): void {
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

export function stayAway(minutes: number): void {
  moveAppTo('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  moveAppTo('active');
  clock.mockRestore();
}

export async function tap(name: string | RegExp, role: string = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await tap(digit);
}

/** From Home to the receipt. */
export async function buyAirtime({ pin }: Customer): Promise<void> {
  await tap('Airtime');
  await fill('Phone number', randomPhone());
  await fill('Amount', '100');
  await tap('Continue');
  await enterPin(pin);
  await screen.findByText('Airtime delivered');
}

export async function signIn({ email, password }: Customer): Promise<void> {
  await tap('Sign in');
  await fill('Email', email);
  await fill('Password', password);
  await tap('Sign in');
  await screen.findByText('Wallet balance');
}

/** The whole app, on Home, signed in as a new customer who has ₦5,000 unless told otherwise. */
export async function launchAsNewCustomer(options: CustomerOptions = {}): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: 5_000_00, ...options });
  render(<App />);
  await signIn(customer);
  return customer;
}
