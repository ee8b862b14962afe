import { newAgent } from '../test/support/agent.ts';
import { newCustomer } from '../test/support/customer.ts';
import { sql } from '../test/support/sql.ts';
import { openTicket } from '../test/support/tickets.ts';
import { flaggedOrder, strayTransfer } from '../test/support/troubles.ts';
import { SAMPLE_AGENT } from './testLogins.ts';

/** Makes the agent's test login and some work for it, once. */
export async function provideSampleSupport(): Promise<void> {
  const [existing] = await sql('select id from users where email = $1', [SAMPLE_AGENT.email]);
  if (existing) return;

  await newAgent(SAMPLE_AGENT);
  const customer = await newCustomer({ email: 'tunde@shikena.test', balanceKobo: 5_000_00 });
  await openTicket(customer, {
    subject: 'My data has not arrived',
    message: 'I paid half an hour ago and the money has left my wallet, but there is no data on the line.',
    transactionId: (await flaggedOrder(customer, 'data')).id,
  });
  await strayTransfer();
}
