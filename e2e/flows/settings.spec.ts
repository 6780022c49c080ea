import { expect, test } from '../support/fixtures';
import { createUser } from '../support/users';

test('deleting the account returns to Welcome and ends the session', async ({ page, openApp }) => {
  const user = await createUser();
  await openApp('/settings', user);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Sign up or sign in' })).toBeVisible();
  await expect(user.request('GET', '/me')).rejects.toThrow('session_expired');
});
