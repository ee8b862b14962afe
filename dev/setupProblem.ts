/** Something for the developer to put right. Commands print its message alone, with no stack trace. */
export class SetupProblem extends Error {
  override readonly name: string = 'SetupProblem';
}
