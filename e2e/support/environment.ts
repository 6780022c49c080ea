import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const LOOPBACK = '127.0.0.1';

/** With E2E_APP_URL, the tests use that Metro server and the dev stack at DEV_API_PORT. */
export const usesRunningStack = process.env.E2E_APP_URL !== undefined;

export const apiPort = Number(process.env.DEV_API_PORT ?? (usesRunningStack ? 8000 : 8780));
export const exportedAppPort = apiPort + 9;
export const appUrl = process.env.E2E_APP_URL ?? `http://${LOOPBACK}:${exportedAppPort}`;
export const apiUrl = `http://${LOOPBACK}:${apiPort}`;
export const fakesUrl = `http://${LOOPBACK}:${apiPort + 1}`;
export const controlUrl = `http://${LOOPBACK}:${apiPort + 2}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
