import type { ReactNode } from 'react';
import { usePolledHome } from '../../hooks/useHome';

/** Polls `homeQuery`. It subscribes to navigation focus in a leaf, so that a focus change does not re-render Home. */
export function HomePoller(): ReactNode {
  usePolledHome();
  return null;
}
