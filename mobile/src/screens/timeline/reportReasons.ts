import type { ReportReason } from '../../api/posts';

export const REPORT_REASONS: Record<ReportReason, { label: string; description: string }> = {
  spam: { label: 'Spam or a scam', description: 'Adverts, paid groups or promised returns' },
  misleading: { label: 'Misleading', description: 'False claims or attempts to move a price' },
  harassment: { label: 'Harassment', description: 'Attacks, threats or private details' },
  offensive: { label: 'Offensive', description: 'Hateful, violent or sexual content' },
  other: { label: 'Something else', description: "It doesn't belong here for another reason" },
};
