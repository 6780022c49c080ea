import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { loadSessionToken } from '../../api/SessionProvider';
import { renderScreen } from '../../testing/render';
import { failWith } from '../../testing/server';
import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';

const EMAIL = 'ada@example.test';

describe('EmailScreen', () => {
  async function submitEmail(response, email = EMAIL) {
    const result = await renderScreen(EmailScreen, {
      account: null,
      responses: { 'POST /auth/code': response },
    });
    await result.user.paste(screen.getByLabelText('Email'), email);
    await result.user.press(screen.getByRole('button', { name: 'Send code' }));
    return result;
  }

  it('requests a code for the trimmed address and opens code entry', async () => {
    const { getCurrentRoute, server } = await submitEmail(null, ` ${EMAIL} `);

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Code', params: { email: EMAIL } }),
    );
    expect(server.getRequests('POST /auth/code')[0].body).toEqual({ email: EMAIL });
  });

  it('shows a refused address beside the field', async () => {
    await submitEmail(failWith(422, 'validation_error'), 'ada');

    expect(await screen.findByText('Enter an email address like you@example.com.')).toBeVisible();
  });

  it('offers a retry after a server error', async () => {
    const { user, server, getCurrentRoute } = await submitEmail(
      failWith(503, 'service_unavailable'),
    );
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    server.setResponses({ 'POST /auth/code': null });

    await user.press(retryButton);

    await waitFor(() => expect(getCurrentRoute().name).toBe('Code'));
  });
});

describe('CodeScreen', () => {
  function renderCodeScreen(responses) {
    return renderScreen(CodeScreen, { account: null, params: { email: EMAIL }, responses });
  }

  it('verifies a pasted code at once and stores the session', async () => {
    const { server } = await renderCodeScreen({
      'POST /auth/verify': { token: 'issued-token' },
    });

    fireEvent.changeText(screen.getByLabelText('Six-digit code'), '123 456');

    await waitFor(async () => expect(await loadSessionToken()).toBe('issued-token'));
    expect(server.getRequests('POST /auth/verify')[0].body).toEqual({
      email: EMAIL,
      code: '123456',
    });
  });

  it('shows an error for a wrong code', async () => {
    const { user } = await renderCodeScreen({ 'POST /auth/verify': failWith(400, 'invalid_code') });

    await user.type(screen.getByLabelText('Six-digit code'), '111111');

    expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();
  });

  it('sends a new code on request', async () => {
    const { user } = await renderCodeScreen({ 'POST /auth/code': null });

    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('We sent you a new code.')).toBeVisible();
  });
});
