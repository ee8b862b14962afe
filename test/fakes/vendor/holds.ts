import { EventEmitter, once } from 'node:events';

/** Keeps answers back, by recipient, so that a test can act while a call is in flight. */
export class Holds {
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private readonly arrivals = new Map<string, number>();
  private readonly released = new Set<string>();

  begin(recipient: string): void {
    if (this.released.delete(recipient)) this.arrivals.delete(recipient);
  }

  hold(recipient: string): Promise<void> {
    this.arrivals.set(recipient, (this.arrivals.get(recipient) ?? 0) + 1);
    this.changes.emit(recipient);
    return this.until(recipient, () => this.released.has(recipient));
  }

  untilHeld(recipient: string, calls: number): Promise<void> {
    return this.until(recipient, () => (this.arrivals.get(recipient) ?? 0) >= calls);
  }

  release(recipient: string): void {
    this.released.add(recipient);
    this.changes.emit(recipient);
  }

  private async until(recipient: string, isSo: () => boolean): Promise<void> {
    while (!isSo()) await once(this.changes, recipient);
  }
}
