/** A page cannot stop a screenshot. */
export function holdScreenPrivate(): () => void {
  return () => {};
}
