import { type Endpoint, parseKnown, type Reply, type Sent } from '@cengia/core/api';
import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create } from 'axios';

import { toApiError } from './errors';

const TIMEOUT_MS = 15_000;

type CallOptions = Pick<
  AxiosRequestConfig,
  'data' | 'headers' | 'onUploadProgress' | 'responseType' | 'signal' | 'timeout'
> & {
  /** Gets the headers of a reply that is a success. */
  onHeaders?: (headers: AxiosResponse['headers']) => void;
};

/** Calls an endpoint of the contract. It gives a checked reply, or throws an `ApiError`. */
export type CallApi = <E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options?: CallOptions,
) => Promise<Reply<E>>;

interface Parts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function createHttp(apiUrl: string): AxiosInstance {
  // Expo's fetch cannot upload a file by its address, and XHR can.
  return create({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter: ['xhr', 'http'] });
}

/** A client that speaks for one member, or for a guest when there is no token. */
export function createClient(http: AxiosInstance, token?: () => string): CallApi {
  return async (endpoint, input, { onHeaders, ...options } = {}) => {
    const { params = {}, query, body } = input as Parts;
    const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(String(params[name])),
    );

    try {
      const response = await http.request<unknown>({
        method: endpoint.method,
        url,
        params: query,
        data: body,
        ...options,
        headers: { ...(token && { Authorization: `Bearer ${token()}` }), ...options.headers },
      });

      onHeaders?.(response.headers);

      return parseKnown(endpoint.reply, response.data) as Reply<typeof endpoint>;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
