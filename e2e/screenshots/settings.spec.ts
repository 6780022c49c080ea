import { expect, test } from '../support/fixtures';
import { getTestLogin } from '../support/users';

test('settings', async ({ page, openApp, network, capture }) => {
  const press = (name) => page.getByRole('button', { name }).click();
  await openApp('/settings', await getTestLogin('subscriber'));
  await expect(page.getByText('No end date')).toBeVisible();
  await capture('settings', { narrow: true });

  await press(/Appearance/);
  await capture('settings-appearance');
  await page.getByRole('radio', { name: 'Match phone' }).click();

  await press(/Edit profile/);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Samantha');
  await capture('settings-profile');
  await press('Back');
  await capture('settings-profile-discard');
  await press('Discard');

  await press('Sign out');
  await capture('settings-sign-out');
  await press('Cancel');

  await press('Delete account');
  await capture('settings-delete', { narrow: true });
  await press('Delete my account');
  await capture('settings-delete-confirm');
  await press('Cancel');

  await network.goOffline();
  await capture('settings-delete-offline');
});
