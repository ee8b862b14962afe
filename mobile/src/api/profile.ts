import type { Profile } from '@shikena/domain/profile';
import { amendHome, reloadHome } from './home';

/** Shows at once the profile that a change answered with, then fetches the notice that it may have left. */
export function takeProfile({ profile }: { profile: Profile }): Profile {
  amendHome(() => ({ profile }));
  void reloadHome();
  return profile;
}
