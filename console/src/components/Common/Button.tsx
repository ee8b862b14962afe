import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

const LOOKS = {
  main: 'border-action bg-action text-ink-onAction enabled:hover:opacity-90',
  plain: 'border-edge bg-solid enabled:hover:border-inputEdge',
  danger: 'border-fill-danger bg-wash-danger text-ink-danger',
} as const;

export type ButtonProps = {
  label: string;
  icon?: LucideIcon;
  look?: keyof typeof LOOKS;
  busy?: boolean;
  /** Without this, the button submits its form. */
  onClick?: () => void;
};

export function Button({ label, icon: Icon, look = 'plain', busy, onClick }: ButtonProps): ReactNode {
  return (
    <button
      type={onClick ? 'button' : 'submit'}
      disabled={busy}
      onClick={onClick}
      className={`pressable inline-flex min-h-target items-center justify-center gap-2 rounded-control border px-4 text-strong whitespace-nowrap disabled:cursor-wait ${LOOKS[look]}`}
    >
      {busy ? <LoaderCircle className="motion-safe:animate-spin" /> : Icon && <Icon />}
      {label}
    </button>
  );
}
