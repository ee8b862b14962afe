import { plainStorage } from '../device/storage';
import { keptStore } from './keptStore';

/**
 * All that is ever stored about contacts: that asking for them ended in a no. The phone's own "denied" will not do,
 * since Android also says that of a permission which it took back from an unused app.
 */
export const useContactsRefusal = keptStore('contactsRefusal', plainStorage, { refused: false });

export function noteContactsRefusal(refused: boolean): void {
  if (refused !== useContactsRefusal.getState().refused) useContactsRefusal.setState({ refused });
}
