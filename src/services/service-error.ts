/** A service failure that callers distinguish by `code`. Each service declares a subclass. */
export class ServiceError<Code extends string> extends Error {
  readonly code: Code;

  constructor(code: Code, cause?: unknown) {
    super(`The service call rejected with code "${code}"`, { cause });
    this.code = code;
  }
}
