// All that the console takes from the phone app, so that an agent reads what the customer reads.
export { Unreachable, watchedFetch } from '../../mobile/src/api/transport';
export { useNow } from '../../mobile/src/hooks/useNow';
export { useSchemaForm } from '../../mobile/src/hooks/useSchemaForm';
export type { Tone } from '../../mobile/src/theme/colours';
export { mark } from '../../mobile/src/theme/mark';
export { formatRelativeDateTime } from '../../mobile/src/wording/dates';
export { factsFrom, sharedFacts, type Fact } from '../../mobile/src/wording/facts';
export { problemText } from '../../mobile/src/wording/problems';
export { purchaseTitle, recipientText } from '../../mobile/src/wording/purchases';
export { statusOf } from '../../mobile/src/wording/statuses';
