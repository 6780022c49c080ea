import Constants from 'expo-constants';

interface LaunchOptions {
  apiPort?: number;
  clockOffsetMs?: number;
  sessionToken?: string;
}

declare global {
  /** Set by the browser tests before the page loads. */
  var fourscoreLaunchOptions: LaunchOptions | undefined;
}

const DEFAULT_API_PORT = 8000;

export const launchOptions = globalThis.fourscoreLaunchOptions ?? {};

/** The machine that serves this bundle, which also runs the dev stack. */
export const devHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;

const apiPort =
  launchOptions.apiPort ?? Number(process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_API_PORT);

export const apiUrl = `http://${devHost}:${apiPort}`;

/** The fake outside services: stores, push providers, brokers and publishers. */
export const fakesUrl = `http://${devHost}:${apiPort + 1}`;
