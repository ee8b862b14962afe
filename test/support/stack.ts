import type { PushCommands } from '../../dev/pushRecorder.ts';
import { runningStack } from '../../dev/stack/addresses.ts';
import { gatewayControl } from '../fakes/gateway/control.ts';
import { remoteControl, type Remote } from '../fakes/remoteControl.ts';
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

export function pushRecorder(): Remote<PushCommands> {
  return remoteControl<PushCommands>(runningStack().pushUrl);
}
