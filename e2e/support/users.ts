import { randomUUID } from 'node:crypto';

import { readSignInCode } from './control';
import { apiUrl } from './environment';
import { requestJson } from './http';

export type TestLogin = 'free' | 'subscriber' | 'moderator' | 'international';

const TEST_LOGIN_CODE = '000000';
const DEFAULT_PROFILE = {
  displayName: 'Ada',
  country: 'US',
  currency: 'USD',
  experience: 'beginner',
};

export class User {
  constructor(
    readonly email: string,
    readonly token: string,
  ) {}

  /** Calls the API as this user, with a new Idempotency-Key. */
  request<Body = any>(method: string, path: string, body?: unknown): Promise<Body> {
    return requestJson(method, apiUrl + path, body, {
      Authorization: `Bearer ${this.token}`,
      'Idempotency-Key': randomUUID(),
    });
  }
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.test`;
}

async function signIn(email: string, getCode: (email: string) => Promise<string>): Promise<User> {
  await requestJson('POST', `${apiUrl}/auth/code`, { email });
  const { token } = await requestJson('POST', `${apiUrl}/auth/verify`, {
    email,
    code: await getCode(email),
  });
  return new User(email, token);
}

/** Signs up a new free user. With `profile` null, the user has not finished onboarding. */
export async function createUser(
  profile: Partial<typeof DEFAULT_PROFILE> | null = {},
): Promise<User> {
  const user = await signIn(generateEmail(), readSignInCode);
  if (profile) await user.request('PUT', '/me', { ...DEFAULT_PROFILE, ...profile });
  return user;
}

const testLoginSessions = new Map<TestLogin, Promise<User>>();

/** Returns a seeded user's session, which all tests share: do not sign it out or change its data. */
export function getTestLogin(login: TestLogin): Promise<User> {
  const session =
    testLoginSessions.get(login) ?? signIn(`${login}@fourscore.test`, async () => TEST_LOGIN_CODE);
  testLoginSessions.set(login, session);
  return session;
}
