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
  company_not_tradable: "This company can't be traded right now.",
  score_not_found: 'This company has no score yet.',
  track_record_unavailable: "There isn't enough history for a track record yet.",
  favorite_limit_reached: 'You can follow up to 500 companies. Remove one to add another.',

  // Subscriptions and alerts
  subscription_required: 'This is part of Fourscore Plus.',
  alert_limit_reached: 'Free accounts get alerts for five companies.',
  purchase_invalid: "We couldn't verify that purchase with the store.",
  purchase_inactive: 'That subscription has ended.',
  purchase_pending: "Your purchase is waiting for the store's approval.",
  purchase_owned_by_another_account:
    'That subscription belongs to another Fourscore account. Sign in to that account to use it.',

  // Practice
  idempotency_key_reused:
    'That order was already sent with different details. Check your history before trying again.',
  insufficient_cash: 'Insufficient cash',
  insufficient_shares: "You don't hold that many shares.",

  // Brokers and orders
  broker_connection_expired: 'Your broker link has expired. Link it again to trade.',
  broker_unavailable: "Your broker isn't answering. Please try again shortly.",
  broker_not_available_in_country: "This broker isn't available in your country.",
  broker_authorization_failed: "The link wasn't completed. Please start again.",
  order_not_open: 'This order has already closed.',

  // Timeline
  post_not_found: 'This post is no longer available.',
  post_hidden: "A hidden post can't be liked.",
  already_reviewed: 'Another moderator has already reviewed this post.',
};

export function getErrorMessage(error: unknown): string {
  return (error instanceof ApiError ? MESSAGES_BY_CODE[error.code] : undefined) ?? DEFAULT_MESSAGE;
}
