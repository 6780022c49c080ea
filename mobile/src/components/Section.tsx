import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatAsOf } from '../format/date';
import { Column, Row } from './Stack';
import { StaleTag } from './Tag';
import { Text } from './Text';
import { type Action, TextLink } from './TextLink';

interface SectionTitleProps {
  title: string;
  /** An ISO date or timestamp, shown as "As of …". */
  asOf?: string | null;
  /** Free text in place of "As of …". */
  note?: string;
  isStale?: boolean;
  action?: Action;
}

export function SectionTitle({ title, asOf, note, isStale = false, action }: SectionTitleProps) {
  const caption = note ?? (asOf ? formatAsOf(asOf) : null);
  return (
    <Row justify="space-between" gap="xs" wrap style={styles.title}>
      <Text role="heading" variant="overline" color="textTertiary" style={styles.shrink}>
        {title}
      </Text>
      <Row gap="sm">
        {isStale && <StaleTag />}
        {caption ? (
          <Text variant="figureTiny" color="textTertiary">
            {caption}
          </Text>
        ) : null}
        {action && <TextLink {...action} />}
      </Row>
    </Row>
  );
}

export function Section({ children, ...titleProps }: SectionTitleProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionTitle {...titleProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Raised so that the following card does not cover the action's touch target.
  title: { minHeight: 19, zIndex: 1 },
  shrink: { flexShrink: 1 },
});
