import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../mobile/App';
import { leaveAccount } from '../../mobile/src/hooks/account';
import { newCustomer, type Customer, type CustomerOptions } from '../support/customer.ts';

afterEach(() => act(() => leaveAccount()));

export async function tap(name: string | RegExp, role: string = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await tap(digit);
}

/** The whole app, on Home, signed in as a new customer who has ₦5,000 unless told otherwise. */
export async function launchAsNewCustomer(options: CustomerOptions = {}): Promise<Customer> {
  const customer = await newCustomer({ balanceKobo: 5_000_00, ...options });
  render(<App />);
  await tap('Sign in');
  await fill('Email', customer.email);
  await fill('Password', customer.password);
  await tap('Sign in');
  await screen.findByText('Wallet balance');
  return customer;
}
