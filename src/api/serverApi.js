import { AxiosError, create as createHttpClient } from 'axios';
import { UserFacingError } from '../utils/UserFacingError.js';

const REQUEST_TIMEOUT_MS = 8000;
const UNREACHABLE_MESSAGE = 'The server could not be reached.';

function convertRequestError(error) {
  const { response } = error;
  if (error.code === AxiosError.ETIMEDOUT) {
    return new UserFacingError('timeout', 'The server took too long to answer.');
  }
  if (!response?.status) return new UserFacingError('unreachable', UNREACHABLE_MESSAGE);

  const reason = response.data?.message;
  const message =
    typeof reason === 'string' ? reason : `The server answered with error ${response.status}.`;
  if (response.status === 429) return new UserFacingError('rate_limited', message);
  return new UserFacingError(response.status < 500 ? 'refused' : 'server_error', message);
}

/**
 * The calls to our server. Each rejects with a UserFacingError whose code is 'unreachable',
 * 'timeout', 'rate_limited', 'refused' (any other 4xx) or 'server_error'.
 */
export function createServerApi(serverUrl) {
  const httpClient = createHttpClient({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(request) {
    if (!serverUrl) throw new UserFacingError('unreachable', 'This build has no server address.');
    const { data } = await httpClient.request(request).catch((error) => {
      throw convertRequestError(error);
    });
    // A Wi-Fi sign-in page answers 200 to any request.
    if (typeof data === 'string' && data !== '') {
      throw new UserFacingError('unreachable', UNREACHABLE_MESSAGE);
    }
    return data;
  }

  const formatPoint = ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;

  return {
    resolveUrl: (url) => httpClient.getUri({ url }),
    fetchLatestDataset: () => sendRequest({ url: '/dataset/latest' }),
    postSubmission: (data) => sendRequest({ method: 'POST', url: '/submissions', data }),
    fetchWeather: ({ lat, lon }) => sendRequest({ url: '/weather', params: { lat, lon } }),
    fetchRoute: ({ from, start, to }) =>
      sendRequest({
        url: '/route',
        params: { from: from && formatPoint(from), start, to: formatPoint(to) },
      }),
  };
}
