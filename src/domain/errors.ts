/** A change that a rule refuses. The store catches it, keeps the data and shows `userMessage`. */
export class RuleError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = "RuleError";
    this.userMessage = userMessage;
  }
}
