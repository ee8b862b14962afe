import { AppState } from 'react-native';

export function watchForeground(tell: (inFront: boolean) => void): () => void {
  // iOS is "inactive" under a system prompt, while the app is still in sight.
  const subscription = AppState.addEventListener('change', (state) => tell(state !== 'background'));
  return () => subscription.remove();
}
