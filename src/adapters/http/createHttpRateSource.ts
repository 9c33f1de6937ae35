import { concatBytes, decodeUtf8 } from '../../core/encoding';
import { DomainError } from '../../core/errors';
import { parseRateResponse } from '../../core/money/parseRateResponse';
import type { Clock } from '../../core/services/clock';
import type { RateSource } from '../../core/services/rateSource';
import type { Unsubscribe } from '../../core/services/subscription';

const TIMEOUT_MS = 10_000;
const MAX_BODY_BYTES = 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

type RateRequestErrorCode =
  | 'rateRequestRefused'
  | 'rateRequestTimedOut'
  | 'rateResponseTooLarge'
  | 'rateSourceUnreachable'
  | 'rateUrlInvalid';

/** Messages omit the URL, which can hold an API key. */
class RateRequestError extends DomainError<RateRequestErrorCode> {
  override readonly name = 'RateRequestError';
}

type StreamingResponse = Pick<Response, 'status' | 'headers' | 'body'>;

/** Must stream the body and honour `redirect`, which React Native's XHR-based fetch does not. */
type StreamingFetch = (
  url: string,
  init: { signal: AbortSignal; redirect: 'manual'; credentials: 'omit'; headers: HeadersInit },
) => Promise<StreamingResponse>;

interface HttpRateSourceOptions {
  fetch: StreamingFetch;
  clock: Clock;
  defaultUrlTemplate: string | null;
}

function parseHttpsUrl(text: string, baseUrl?: string): string {
  let url: URL;
  try {
    url = new URL(text, baseUrl);
  } catch {
    throw new RateRequestError('rateUrlInvalid', 'The URL is malformed');
  }
  if (url.protocol !== 'https:') {
    throw new RateRequestError('rateUrlInvalid', 'The URL protocol must be https:');
  }
  return url.href;
}

async function readBodyText({ status, body }: StreamingResponse): Promise<string> {
  if (status !== 200 || !body) {
    throw new RateRequestError('rateRequestRefused', `status must be 200, received ${status}`, {
      status,
    });
  }
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    byteCount += result.value.length;
    if (byteCount > MAX_BODY_BYTES) {
      throw new RateRequestError('rateResponseTooLarge', `Body exceeds ${MAX_BODY_BYTES} bytes`, {
        maxBytes: MAX_BODY_BYTES,
      });
    }
    chunks.push(result.value);
  }
  return decodeUtf8(concatBytes(chunks));
}

/** Follows redirects manually, so that no request is ever sent over plain HTTP. */
async function downloadText(
  fetch: StreamingFetch,
  initialUrl: string,
  signal: AbortSignal,
): Promise<string> {
  let url = initialUrl;
  for (let redirectCount = 0; ; redirectCount += 1) {
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      credentials: 'omit',
      // The system's HTTP cache would store url, which can hold an API key, in plaintext.
      headers: { Accept: 'application/json', 'Cache-Control': 'no-store' },
    });
    const location = REDIRECT_STATUSES.includes(response.status)
      ? response.headers.get('Location')
      : null;
    if (location === null || redirectCount === MAX_REDIRECT_COUNT) return readBodyText(response);
    url = parseHttpsUrl(location, url);
  }
}

export function createHttpRateSource(options: HttpRateSourceOptions): RateSource {
  const { fetch, clock, defaultUrlTemplate } = options;

  function resolveTemplate(urlTemplate: string | null): string {
    return urlTemplate?.trim() || (defaultUrlTemplate ?? '');
  }

  return {
    isConfigured: (urlTemplate) => resolveTemplate(urlTemplate) !== '',

    async fetchRates(base, urlTemplate) {
      const url = parseHttpsUrl(resolveTemplate(urlTemplate).replace(/\{base\}/gi, base));
      const controller = new AbortController();
      let cancelTimeout: Unsubscribe | undefined;
      // expo/fetch ignores the signal, and never ends the body, after a failure before the first read.
      const timeout = new Promise<never>((_resolve, reject) => {
        cancelTimeout = clock.startTimer(
          () =>
            reject(
              new RateRequestError('rateRequestTimedOut', `No full response in ${TIMEOUT_MS} ms`),
            ),
          TIMEOUT_MS,
        );
      });
      try {
        const text = await Promise.race([downloadText(fetch, url, controller.signal), timeout]);
        return { base, rates: parseRateResponse(text, base), fetchedAt: clock.getTimeMs() };
      } catch (error) {
        if (error instanceof DomainError) throw error;
        throw new RateRequestError('rateSourceUnreachable', 'Request failed', {}, { cause: error });
      } finally {
        cancelTimeout?.();
        // Releases any response whose body was not read to the end.
        controller.abort();
      }
    },
  };
}
