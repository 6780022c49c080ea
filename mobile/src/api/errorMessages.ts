import { ApiError } from './errors';

export const OFFLINE_MESSAGE = "You're offline.";

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

/** The user's words for each API error code. The API's own `message` is technical and never shown. */
const MESSAGES_BY_CODE: Record<string, string> = {
  // Any request
  network_error: "We couldn't reach Fourscore. Check your connection.",
  timeout: 'Fourscore is taking too long to answer.',
  service_unavailable: 'Fourscore is briefly unavailable. Please try again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  validation_error: "That doesn't look right. Check it and try again.",
  request_too_large: "That's too long to send.",
  not_found: "We couldn't find that.",
  forbidden: "Your account can't do that.",

  // Accounts
  session_expired: 'Your session has ended. Please sign in again.',
  invalid_code: 'That code is wrong or has expired.',
  profile_required: 'Finish setting up your profile first.',

  // Companies and favorites
  company_not_found: "We couldn't find that company.",
  favorite_limit_reached: 'You can follow up to 500 companies. Remove one to add another.',

  // Subscriptions and alerts
  subscription_required: 'This is part of Fourscore Plus.',

  // Practice
  insufficient_cash: 'Insufficient cash',
  insufficient_shares: "You don't hold that many shares.",

  // Brokers and orders
  broker_connection_expired: 'Your broker link has expired. Link it again to trade.',

  // Timeline
};

export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError ? MESSAGES_BY_CODE[error.code] : undefined) ?? DEFAULT_MESSAGE;
}
