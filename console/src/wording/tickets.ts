import type { TicketStatus } from '@shikena/domain/ticket';
import type { Tone } from '../fromPhone';

export const TICKET_WORDS: Record<TicketStatus, { word: string; tone: Tone; whenEmpty: string }> = {
  open: { word: 'Waiting', tone: 'warning', whenEmpty: 'New tickets and replies appear here by themselves.' },
  answered: { word: 'Answered', tone: 'success', whenEmpty: 'A ticket moves here once an agent has replied.' },
  closed: { word: 'Closed', tone: 'muted', whenEmpty: 'A ticket moves here once an agent has closed it.' },
};
