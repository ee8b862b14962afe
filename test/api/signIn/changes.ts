import type { Profile } from '@shikena/domain/profile';
import type { Customer } from '../../support/customer.ts';
import { sql } from '../../support/sql.ts';

export const NEW_PIN = '7391';

export function resetPin(customer: Customer, password: string = customer.password) {
  return customer.call<{ profile: Profile }>('reset-pin', { password, pinDigest: customer.pinDigest(NEW_PIN) });
}

export async function securityNoticesOf({ id }: Pick<Customer, 'id'>): Promise<string[]> {
  const notices = await sql(
    `select title from notifications where user_id = $1 and kind = 'security' order by created_at`,
    [id],
  );
  return notices.map(({ title }) => title);
}
