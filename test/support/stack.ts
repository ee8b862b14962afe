import { runningStack } from '../../dev/stack/addresses.ts';
import { gatewayControl } from '../fakes/gateway/control.ts';
import { vendorControl } from '../fakes/vendor/control.ts';

export { runningStack };
export { runScheduled } from '../../dev/stack/runScheduled.ts';
export { waitUntil } from '../../dev/waitUntil.ts';

export function vendor(): ReturnType<typeof vendorControl> {
  return vendorControl(runningStack().vendorUrl);
}

export function gateway(): ReturnType<typeof gatewayControl> {
  return gatewayControl(runningStack().gatewayUrl);
}
