import { CircleCheck } from 'lucide-react';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const SHOWN_MS = 6000;

type Announce = (text: string) => void;

const AnnounceContext = createContext<Announce>(() => {});

/** Says that an action worked, even when it took its own button off the page. */
export function useAnnounce(): Announce {
  return use(AnnounceContext);
}

export function Announcer({ children }: { children: ReactNode }): ReactNode {
  // An object, so that the same words twice start the clock again.
  const [news, setNews] = useState<{ text: string }>();
  useEffect(() => {
    const timer = setTimeout(() => setNews(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [news]);

  return (
    <AnnounceContext value={(text) => setNews({ text })}>
      {children}
      <div role="status" className="pointer-events-none fixed inset-x-gutter bottom-6 flex justify-center">
        {news && (
          <p className="flex gap-2 rounded-control bg-emerald-900 px-4 py-3 text-strong text-ink-onDeep shadow-lg">
            <CircleCheck />
            {news.text}
          </p>
        )}
      </div>
    </AnnounceContext>
  );
}
