import type { AgentAction, CustomerFile } from '@shikena/domain/agentFiles';

const DEEDS: Record<AgentAction['deed'], string> = {
  paused: 'Paused',
  resumed: 'Resumed',
  credited: 'Credited',
  closed: 'Closed',
  refunded: 'Refunded',
};

export function customerName({ fullName }: CustomerFile): string {
  return fullName ?? 'Removed customer';
}

/** `Refunded by Ngozi Eze`. */
export function deedText({ deed, agentName = 'a former agent' }: AgentAction): string {
  return `${DEEDS[deed]} by ${agentName}`;
}
