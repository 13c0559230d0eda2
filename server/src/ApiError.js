const ERRORS = {
  invalid_request: [400, 'That request is not valid.'],
  wrong_code: [400, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  unauthorized: [401, 'Sign in again to continue.'],
  out_of_credits: [402, 'You do not have enough credits for that.'],
  not_found: [404, 'There is nothing at this address.'],
  in_flight: [409, 'Still working on that. Try again in a moment.'],
  too_large: [413, 'That is too large to send.'],
  not_understood: [422, "Couldn't understand, try again or type it"],
  too_many_requests: [429, 'Too many tries. Wait a few minutes, then try again.'],
  server_error: [500, 'Something went wrong on our side. Try again.'],
  ai_failed: [502, 'The AI could not answer, so you were not charged. Try again.'],
  unavailable: [503, 'Platespeak is unavailable right now. Try again in a moment.'],
};

/** A failure that the caller is told about, as `{ code, message }`. The message is for the user. */
export class ApiError extends Error {
  constructor(code, { message, cause } = {}) {
    const [statusCode, usualMessage] = ERRORS[code];
    super(message ?? usualMessage, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = statusCode;
  }
}
