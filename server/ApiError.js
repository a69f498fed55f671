// The app shows these messages to travellers.
const RESPONSES_BY_CODE = {
  invalid_request: [400, 'This request could not be read.'],
  not_found: [404, 'There is nothing at this address.'],
  no_dataset: [404, 'No database has been published yet.'],
  too_large: [413, 'This report is too long to send.'],
  invalid_submission: [422, 'This report could not be read.'],
  unknown_location: [
    422,
    'This location is not in the directory. Check for an update in Settings.',
  ],
  address_not_found: [422, 'That address was not found. Try a town or postal code.'],
  no_route: [422, 'No road route was found to this stop.'],
  rate_limited: [429, 'Too many requests at once. Try again in a minute.'],
  internal_error: [500, 'Something went wrong on our side. Try again later.'],
  not_configured: [501, 'This service is not set up on the Nightlot server.'],
  upstream_failed: [502, 'The service did not answer. Try again in a moment.'],
  database_unavailable: [503, 'Nightlot’s server is unavailable. Try again later.'],
};

export class ApiError extends Error {
  constructor(code, { message, cause } = {}) {
    const [statusCode, defaultMessage] = RESPONSES_BY_CODE[code];
    super(message ?? defaultMessage, { cause });
    this.code = code;
    this.statusCode = statusCode;
  }
}

/** Parses `input` with a zod `schema`, or throws an ApiError with the first issue's message. */
export function parseInput(schema, input, errorCode = 'invalid_request') {
  const { data, error } = schema.safeParse(input);
  if (error) throw new ApiError(errorCode, { message: error.issues[0].message });
  return data;
}
