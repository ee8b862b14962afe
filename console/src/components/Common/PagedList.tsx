import type { Page } from '@shikena/domain/page';
import type { ReactNode } from 'react';
import type { PagedQuery } from '../../api/reads';
import { Awaiting } from './Awaiting';
import { Button } from './Button';

type Props<Row> = { query: PagedQuery<Page<Row>>; whenEmpty: ReactNode; children: (row: Row) => ReactNode };

export function PagedList<Row extends { id: string }>({ query, whenEmpty, children }: Props<Row>): ReactNode {
  const rows = query.data?.pages.flatMap((page) => page.rows) ?? [];
  const list = (
    <>
      <ul className="grid gap-2">
        {rows.map((row) => (
          <li key={row.id}>{children(row)}</li>
        ))}
      </ul>
      {query.hasNextPage && (
        <Button label="Show more" busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()} />
      )}
    </>
  );
  return <Awaiting query={query}>{() => (rows.length > 0 ? list : whenEmpty)}</Awaiting>;
}
