import type { CustomerFile } from '@shikena/domain/agentFiles';
import { UserRoundSearch } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

/** To the customer and all that they did. A removed customer has no email to be found by. */
export function CustomerLink({ customer, label }: { customer?: CustomerFile; label?: string }): ReactNode {
  if (!customer?.email) return null;
  return (
    <Link href="/lookup" state={customer.email} className="text-link">
      <UserRoundSearch />
      {label ?? customer.fullName}
    </Link>
  );
}
