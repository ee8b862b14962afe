import { TICKET_STATUSES } from '@shikena/domain/ticket';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Redirect, Route, Router, Switch } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { accessQuery } from './api/access';
import { Announcer } from './components/Common/Announcer';
import { Awaiting } from './components/Common/Awaiting';
import { Doorway } from './components/Common/Doorway';
import { Shell } from './components/Navigation/Shell';
import { useNow } from './fromPhone';
import { AttentionPage } from './pages/AttentionPage';
import { LookupPage } from './pages/LookupPage';
import { QueuePage } from './pages/QueuePage';
import { SignInPage } from './pages/SignInPage';
import { TicketPage } from './pages/TicketPage';
import { TransactionPage } from './pages/TransactionPage';

const RERENDER_INTERVAL_MS = 60_000;

export function App(): ReactNode {
  // Updates relative dates such as "Today". A refetch that returns equal data does not re-render.
  useNow(RERENDER_INTERVAL_MS);
  const access = useQuery(accessQuery);
  if (!access.data) {
    return (
      <Doorway title="Signing you in">
        <Awaiting query={access} />
      </Doorway>
    );
  }
  if (!access.data.email) return <SignInPage turnedAway={access.data.turnedAway} />;
  return (
    <Router hook={useHashLocation}>
      <Shell email={access.data.email}>
        <Announcer>
          <Switch>
            {TICKET_STATUSES.map((status) => (
              <Route key={status} path={`/tickets/${status}`}>
                <QueuePage status={status} />
              </Route>
            ))}
            <Route path="/tickets/:id">{({ id }) => <TicketPage key={id} id={id} />}</Route>
            <Route path="/attention" component={AttentionPage} />
            <Route path="/lookup" component={LookupPage} />
            <Route path="/lookup/:id">{({ id }) => <TransactionPage key={id} id={id} />}</Route>
            <Redirect to="/tickets/open" replace />
          </Switch>
        </Announcer>
      </Shell>
    </Router>
  );
}
