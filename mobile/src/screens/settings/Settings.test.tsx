import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance } from 'react-native';

import { loadThemePreference } from '../../theme/ThemeProvider';
import { buildAccount } from '../../testing/builders';
import { PREVIOUS_ROUTE, renderScreen } from '../../testing/render';
import { failWith } from '../../testing/server';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

it.each([
  ['user', 0],
  ['moderator', 1],
] as const)('shows the role %s %d Moderation rows', async (role, expectedCount) => {
  await renderScreen(SettingsScreen, { account: { role } });

  await screen.findByText('Blocked people');
  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});

it('stores the chosen theme', async () => {
  const { user } = await renderScreen(SettingsScreen);

  await user.press(await screen.findByText('Appearance'));
  await user.press(await screen.findByText('Dark'));

  expect(await loadThemePreference()).toBe('dark');
});

it('applies the chosen theme to native UI', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { user } = await renderScreen(SettingsScreen);

  await user.press(await screen.findByText('Appearance'));
  await user.press(await screen.findByText('Dark'));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('repeats the title in the header after scrolling', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.scroll(await screen.findByText('Appearance'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(screen.getAllByRole('heading', { name: 'Settings' })).toHaveLength(2);
});

it('announces a field error to the screen reader', async () => {
  const { user } = await renderScreen(EditProfileScreen);
  await user.clear(await screen.findByLabelText('Display name'));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name of 2 to 30 characters.',
  );
});

it('saves the profile and goes back', async () => {
  const { user, server, getCurrentRoute } = await renderScreen(EditProfileScreen, {
    responses: { 'PUT /me': buildAccount({ displayName: 'Ada L' }) },
  });

  await user.type(await screen.findByLabelText('Display name'), ' L');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE));
  expect(server.getRequests('PUT /me')[0]?.body).toMatchObject({ displayName: 'Ada L' });
});

it('asks before discarding an edited profile', async () => {
  const { user } = await renderScreen(EditProfileScreen);

  await user.type(await screen.findByLabelText('Display name'), ' L');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('goes back without saving on Discard', async () => {
  const { user, server, getCurrentRoute } = await renderScreen(EditProfileScreen);
  await user.type(await screen.findByLabelText('Display name'), ' L');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(getCurrentRoute().name).toBe(PREVIOUS_ROUTE);
  expect(server.getRequests('PUT /me')).toEqual([]);
});

it("repeats the subscription warning in a subscriber's confirmation", async () => {
  const { user } = await renderScreen(DeleteAccountScreen, { account: { tier: 'subscriber' } });

  await user.press(await screen.findByRole('button', { name: 'Delete my account' }));

  expect(screen.getByText(/doesn't cancel your subscription/)).toBeOnTheScreen();
});

it('warns a subscriber that deletion does not cancel the subscription', async () => {
  await renderScreen(DeleteAccountScreen, { account: { tier: 'subscriber' } });

  expect(await screen.findByText('Your subscription keeps renewing')).toBeOnTheScreen();
});

it('shows a failed deletion in the confirmation sheet', async () => {
  const { user } = await renderScreen(DeleteAccountScreen, {
    responses: { 'DELETE /me': failWith(503, 'service_unavailable') },
  });

  await user.press(await screen.findByRole('button', { name: 'Delete my account' }));
  await user.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
});
