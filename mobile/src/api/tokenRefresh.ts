import { watchedFetch } from './transport';

const REFUSED = 400;
const TIMED_OUT = 408;

/** New tokens, or Auth's own no. A rate limit, an outage or a portal's page says nothing about the sign-in. */
async function isVerdict(response: Response): Promise<boolean> {
  const body: { access_token?: string; code?: unknown; error_code?: string } = await response.clone().json();
  return response.status === REFUSED ? typeof (body.error_code ?? body.code) === 'string' : !!body.access_token;
}

/** A fetch for the SDK that tells of each token refresh that got no verdict, before the SDK hears of it. */
export function fetchWatchingRefreshes(onNoVerdict: () => void): typeof fetch {
  return (url, options) => {
    if (!String(url).includes('grant_type=refresh_token')) return watchedFetch(url, options);
    return watchedFetch(url, options, isVerdict).catch(() => {
      onNoVerdict();
      // Given an error, the SDK would retry for 25 seconds, in the background too, while every request waited.
      return new Response('{}', { status: TIMED_OUT });
    });
  };
}
