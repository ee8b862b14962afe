import { startStack } from '../../dev/stack/startStack.ts';
import { gateway, vendor } from '../support/stack.ts';
import { bookViolations } from './audit/books.ts';
import { gatherEvidence } from './audit/evidence.ts';
import { replyViolations } from './audit/replies.ts';
import { Crowd } from './crowd.ts';
import { refundDeniedOrders } from './deniedOrders.ts';
import { openMarket } from './market.ts';
import { causeOutages, closeOtherConnections } from './outages.ts';
import { finishOpenOrders, requeryAlongside } from './requeries.ts';
import { settingsFrom } from './settings.ts';
import { summaryOf } from './summary.ts';

const VIOLATIONS_LISTED = 50;

const settings = settingsFrom(process.argv.slice(2));
const stack = await startStack({ name: 'soak', functionSettings: { VENDOR_TIMEOUT_MS: '1000' } });

try {
  const crowd = new Crowd(await openMarket(settings));
  await vendor().startChaos(settings);
  const [restarts] = await Promise.all([
    causeOutages(stack, crowd, settings.orders),
    crowd.shop(settings),
    requeryAlongside(crowd),
  ]);

  // No function outlives the grace time, so none may outlive our skipping of it.
  await stack.restart();
  await Promise.all([finishOpenOrders(), gateway().resendUnanswered()]);
  const agentRefunds = await refundDeniedOrders();

  const chaos = await vendor().stopChaos();
  const evidence = await gatherEvidence();
  const violations = [...(await bookViolations(evidence)), ...replyViolations(evidence, crowd.purchases)];
  const { seed, clients } = settings;
  const counts = { orders: evidence.orders.length, faults: chaos.faults, violations: violations.length };

  console.log(summaryOf(evidence, crowd.purchases, chaos));
  for (const violation of violations.slice(0, VIOLATIONS_LISTED)) console.log(violation);
  console.log(JSON.stringify({ seed, clients, restarts, agentRefunds, ...counts }));
  process.exitCode = violations.length > 0 ? 1 : 0;
} finally {
  await closeOtherConnections().finally(stack.stop);
}
