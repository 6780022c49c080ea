import { expect, type Page, type Route } from '@playwright/test';

import { apiPort } from './environment';

/** An API path such as "/favorites", or a pattern for it. The query string is ignored. */
type PathMatcher = string | RegExp;

/** Ends an interception. */
type Restore = () => Promise<void>;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Intercepts the page's API requests and controls its connectivity. */
export class Network {
  constructor(private readonly page: Page) {}

  /** Leaves matching requests pending until the returned function is called. */
  async hold(path: PathMatcher): Promise<Restore> {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await this.intercept(path, async (route) => {
      await released;
      await route.fallback();
    });
    return async () => release();
  }

  fail(path: PathMatcher, status = 500, code = 'internal_error'): Promise<Restore> {
    return this.intercept(path, (route) =>
      route.fulfill({ status, headers: CORS_HEADERS, json: { code, message: code, details: {} } }),
    );
  }

  replace(path: PathMatcher, json: unknown): Promise<Restore> {
    return this.intercept(path, (route) => route.fulfill({ headers: CORS_HEADERS, json }));
  }

  /** Passes the real response's body through `change`. */
  transform(path: PathMatcher, change: (body: any) => unknown): Promise<Restore> {
    return this.intercept(path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: change(await response.json()) });
    });
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
    await expect(this.page.getByTestId('offline-banner')).toBeVisible();
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await expect(this.page.getByTestId('offline-banner')).toBeHidden();
  }

  private async intercept(
    path: PathMatcher,
    handleRoute: (route: Route) => Promise<void>,
  ): Promise<Restore> {
    const isMatch = ({ port, pathname }: URL) =>
      Number(port) === apiPort &&
      (typeof path === 'string' ? pathname === path : path.test(pathname));
    await this.page.route(isMatch, handleRoute);
    return () => this.page.unroute(isMatch, handleRoute);
  }
}
