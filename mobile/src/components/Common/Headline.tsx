import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colours';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';

type Props = { icon: LucideIcon; tone?: Tone; title: string; children: ReactNode };

/** Says what a step is for, above whatever it asks. */
export function Headline({ icon, tone, title, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Column centred>
        <IconBadge icon={icon} tone={tone} scale="large" />
        <AppText role="heading" aria-level={1} variant="title" centred>
          {title}
        </AppText>
      </Column>
      <AppText ink="muted" centred>
        {children}
      </AppText>
    </Column>
  );
}
