/** An error whose `message` is written for the traveller and may be shown as it is. */
export class UserFacingError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
