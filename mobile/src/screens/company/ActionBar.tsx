import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CompanySummary } from '../../api/companies';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { OfflineCaption } from '../../components/OfflineCaption';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { TradingMode } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { AlertSettingsSheet } from '../alerts/AlertSettingsSheet';

export function ActionBar({ company: { ticker, lastPrice } }: { company: CompanySummary }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isAlertSheetOpen, setIsAlertSheetOpen] = useState(false);
  const canTrade = isOnline && lastPrice !== null;
  const openTicket = (mode: TradingMode) => navigation.navigate('OrderTicket', { ticker, mode });

  return (
    <>
      <OfflineCaption />
      {isOnline && !canTrade && (
        <Text variant="caption" color="textTertiary" align="center">
          You can trade this company once it has a price.
        </Text>
      )}
      <Row gap="sm" align="stretch">
        <Button
          label="Set alert"
          variant="secondary"
          size="compact"
          isDisabled={!isOnline}
          onPress={() => setIsAlertSheetOpen(true)}
          style={styles.button}
        />
        <Button
          label="Practice trade"
          variant="secondary"
          size="compact"
          isDisabled={!canTrade}
          onPress={() => openTicket('practice')}
          style={styles.button}
        />
        <Button
          label="Trade"
          size="compact"
          isDisabled={!canTrade}
          onPress={() => openTicket('live')}
          style={[styles.button, styles.primaryButton]}
        />
      </Row>
      <AlertSettingsSheet
        ticker={ticker}
        isOpen={isAlertSheetOpen}
        onClose={() => setIsAlertSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, minHeight: sizes.button, paddingHorizontal: spacing.sm },
  primaryButton: { paddingHorizontal: spacing.lg },
});
