import { devHost } from '../environment';

/** The app loads pages over HTTPS, whereas the fakes serve theirs over HTTP on the dev machine. */
export function resolveFakePageUrl(url: string): string {
  return url.replace(/^https?:\/\/127\.0\.0\.1/, `http://${devHost}`);
}
