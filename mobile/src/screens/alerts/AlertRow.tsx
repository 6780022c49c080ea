import { View } from 'react-native';

import type { Alert } from '../../api/alerts';
import { CompanyLogo } from '../../components/CompanyLogo';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRelativeTime } from '../../format/date';
import { createStyles, radius, spacing } from '../../theme';
import { ALERT_KIND_DETAILS } from './alertKinds';

interface Props {
  alert: Alert;
  now: Date;
  onPress: () => void;
}

export function AlertRow({ alert, now, onPress }: Props) {
  const styles = useStyles();
  const { company, title, body, isRead } = alert;
  const { icon, shortTitle } = ALERT_KIND_DETAILS[alert.kind];
  const time = formatRelativeTime(alert.createdAt, now);
  return (
    <Touchable
      aria-label={`${isRead ? '' : 'Unread. '}${company.ticker}: ${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <CompanyLogo ticker={company.ticker} logoUrl={company.logoUrl} />
      <Column fill style={styles.text}>
        <Row gap="sm" justify="space-between" wrap>
          <Row gap="sm">
            <Text variant="figureSmallStrong" color="textSecondary">
              {company.ticker}
            </Text>
            <Row gap="xs">
              <Icon icon={icon} size={12} color="textTertiary" />
              <Text variant="caption" color="textTertiary">
                {shortTitle}
              </Text>
            </Row>
          </Row>
          <Row gap="sm">
            <Text variant="caption" color={isRead ? 'textTertiary' : 'primary'}>
              {time}
            </Text>
            {!isRead && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <Text variant="bodyStrong" color={isRead ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textTertiary" numberOfLines={3}>
          {body}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { gap: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
