import { faultsInBooks } from '../../support/books.ts';
import { sql } from '../../support/sql.ts';
import { deliveryViolations } from './deliveries.ts';
import type { Evidence } from './evidence.ts';
import { paymentViolations } from './payments.ts';

/** For every wallet of a stack at rest, on which every order should have settled. */
export async function bookViolations(evidence: Evidence): Promise<string[]> {
  const everyone = await sql<{ id: string }>('select id from public.users');
  const inBooks = await faultsInBooks(everyone.map(({ id }) => id));
  return [...inBooks, ...deliveryViolations(evidence), ...paymentViolations(evidence)];
}
