/**
 * `message` is for the user. `code` is the server's, or one of the two that mean no answer came:
 * 'timeout' and 'unreachable'.
 */
export class BackendError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
