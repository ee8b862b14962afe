/** The only facts that a log line may carry: there is no place here for a PIN, a token or a phone number. */
type Facts = { reference?: string; outcome?: string; status?: string; error?: string };

export function log(event: string, facts: Facts): void {
  console.log(JSON.stringify({ event, ...facts }));
}

export function logFailure(event: string, error: unknown, facts: Facts = {}): void {
  console.error(JSON.stringify({ event, ...facts, error: String(error) }));
}
