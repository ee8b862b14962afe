const EXPECTED_FOR_MS = 10 * 60_000;

let expectedUntil = 0;

/** Someone who copies their account number is on the way to their bank app. */
export function expectTransfer(): void {
  expectedUntil = Date.now() + EXPECTED_FOR_MS;
}

export function stopExpectingTransfer(): void {
  expectedUntil = 0;
}

export function isTransferExpected(): boolean {
  return Date.now() < expectedUntil;
}
