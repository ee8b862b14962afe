export type Sending<Details> = { isPending: boolean; error: Error | null; mutate(details: Details): void };

/** A busy button ignores taps, but the keyboard's Enter key would send the form a second time. */
export function unlessBusy<Details>(sending: Sending<Details>): (details: Details) => void {
  return (details) => {
    if (!sending.isPending) sending.mutate(details);
  };
}
