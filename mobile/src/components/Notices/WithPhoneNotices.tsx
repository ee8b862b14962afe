import type { HomeSummary } from '@shikena/domain/home';
import type { ReactNode } from 'react';
import { useHome } from '../../hooks/useHome';
import { useNoticeTray } from '../../hooks/useNoticeTray';
import { useTappedNotice } from '../../hooks/useTappedNotice';

function PhoneNotices({ home }: { home: HomeSummary }): ReactNode {
  useNoticeTray(home);
  useTappedNotice(home.profile.id);
  return null;
}

/** Goes round the screen at the bottom of the stack, which is there for as long as a notice can be opened. */
export function WithPhoneNotices({ children }: { children: ReactNode }): ReactNode {
  const home = useHome().data;
  return (
    <>
      {children}
      {home && <PhoneNotices home={home} />}
    </>
  );
}
