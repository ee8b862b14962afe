import { pause } from '../pause.ts';

/** Work put off until later, none of which runs once the fake is closed. */
export class Timers {
  private isStopped = false;

  after(delayMs: number, work: () => unknown): void {
    void pause(delayMs).then(() => this.isStopped || work());
  }

  stop(): void {
    this.isStopped = true;
  }
}
