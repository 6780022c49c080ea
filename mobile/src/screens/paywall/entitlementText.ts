import type { Entitlement } from '../../api/entitlements';
import { formatDate } from '../../format/date';

export const STORES = {
  app_store: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google_play: {
    name: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function describeEntitlement({ expiresAt, willRenew }: Entitlement): string {
  if (expiresAt === null) return 'No end date';
  const date = formatDate(expiresAt, 'long');
  if (willRenew === null) return `Paid until ${date}`;
  return willRenew ? `Renews on ${date}` : `Ends on ${date}`;
}
