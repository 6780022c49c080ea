import { expect } from '@playwright/test';

import { controlUrl } from './environment';
import { requestJson } from './http';

/** Submits a form of the dev control page. */
export async function runControlAction(
  name: string,
  values: Record<string, string | number> = {},
): Promise<void> {
  await requestJson('POST', `${controlUrl}/actions/${name}`, values);
}

export function listControlRows<Row = Record<string, string>>(panelName: string): Promise<Row[]> {
  return requestJson('GET', `${controlUrl}/panels/${panelName}`);
}

/** Waits for a sign-in mail to `email` and returns the newest code. */
export async function readSignInCode(email: string): Promise<string> {
  const findCode = async () =>
    (await listControlRows('mailbox')).find((mail) => mail.recipient === email)?.code ?? '';
  await expect.poll(findCode).toMatch(/^\d{6}$/);
  return findCode();
}
