import type { Receipt } from '@shikena/domain/receipt';
import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { NewTicketScreen } from '../screens/NewTicketScreen';
import { TicketScreen } from '../screens/TicketScreen';
import { Stack } from './stack';

export type SupportRoutes = {
  NewTicket: { about: Receipt } | undefined;
  Ticket: { id: string };
  DeleteAccount: undefined;
};

export const supportScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="NewTicket" component={NewTicketScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
