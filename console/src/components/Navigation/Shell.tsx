import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Inbox, LogOut, Search, TriangleAlert, type LucideIcon } from 'lucide-react';
import { useEffect, type ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { signOut } from '../../api/access';
import { Brand } from '../Common/Brand';
import { Button } from '../Common/Button';

const PLACES: { href: string; label: string; icon: LucideIcon }[] = [
  { href: '/tickets', label: 'Tickets', icon: Inbox },
  { href: '/attention', label: 'Needs attention', icon: TriangleAlert },
  { href: '/lookup', label: 'Lookup', icon: Search },
];

export function Shell({ email, children }: { email: string; children: ReactNode }): ReactNode {
  const [location] = useLocation();
  const cache = useQueryClient();
  const leaving = useMutation({ mutationFn: () => signOut(cache) });
  useEffect(() => void scrollTo(0, 0), [location]);

  return (
    <div className="min-h-dvh lg:grid lg:grid-cols-[15.5rem_1fr]">
      <header className="grid grid-cols-[1fr_auto] gap-3 border-b border-edge bg-surface p-gutter lg:sticky lg:top-0 lg:flex lg:h-dvh lg:flex-col lg:gap-8 lg:overflow-y-auto lg:border-r lg:border-b-0 lg:pt-9">
        <Brand />
        <nav aria-label="Console" className="col-span-2 row-start-2 flex gap-1 lg:grow lg:flex-col">
          {PLACES.map(({ href, label, icon: Icon }) => (
            <Link
              key={href}
              href={href}
              aria-current={location.startsWith(href) && 'page'}
              className="pressable flex min-h-target items-center gap-x-3 rounded-control px-3 py-1.5 text-label text-ink-muted hover:bg-wash-muted aria-[current=page]:bg-wash-brand aria-[current=page]:text-ink-brand max-lg:grow max-lg:flex-col lg:text-strong"
            >
              <Icon />
              {label}
            </Link>
          ))}
        </nav>
        <div className="grid gap-2">
          <p className="text-caption text-ink-muted max-lg:hidden">{email}</p>
          <Button label="Sign out" icon={LogOut} busy={leaving.isPending} onClick={() => leaving.mutate()} />
        </div>
      </header>
      {children}
    </div>
  );
}
