import { plainStorage } from '../device/storage';
import { keptStore } from './keptStore';

const IDS_KEPT = 20;

type NoticeMemory = {
  /** The token that the server holds for this sign-in. */
  registeredToken: string | null;
  shown: string[];
  /** Android tells of the tap that started the app again, each time that it is reopened from Recents. */
  opened: string[];
};

export const useNoticeMemory = keptStore<NoticeMemory>('notices', plainStorage, {
  registeredToken: null,
  shown: [],
  opened: [],
});

/** Notes the deed, and says whether it is new for this notice. */
export function noteFirstTime(deed: 'shown' | 'opened', id: string): boolean {
  const earlier = useNoticeMemory.getState()[deed];
  if (earlier.includes(id)) return false;
  useNoticeMemory.setState({ [deed]: [id, ...earlier].slice(0, IDS_KEPT) });
  return true;
}
