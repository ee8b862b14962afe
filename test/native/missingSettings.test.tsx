import { render, screen } from '@testing-library/react-native';

test('an app started without its key names that setting, and only that one', async () => {
  delete process.env.EXPO_PUBLIC_SUPABASE_KEY;
  const { App } = jest.requireActual('../../mobile/App');
  render(<App />);

  expect(await screen.findByText('EXPO_PUBLIC_SUPABASE_KEY is missing')).toBeOnTheScreen();
  expect(screen.queryByText(/SUPABASE_URL/)).toBeNull();
});
