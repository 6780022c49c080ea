import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { ScrollScreen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import type { TradingMode } from '../../navigation/routes';
import { spacing } from '../../theme';

interface Props {
  mode: TradingMode;
  footer?: ReactNode;
  children: ReactNode;
}

export function RealMoneyTag() {
  return <Tag label="Real money" color="warning" variant="solid" />;
}

/** Inset, because Header's padding is sized for icon buttons. */
export function RealMoneyHeaderTag() {
  return (
    <View style={styles.headerTag}>
      <RealMoneyTag />
    </View>
  );
}

/** The screen of every ticket state. Its header says whether the money is real. */
export function TicketFrame({ mode, footer, children }: Props) {
  const header =
    mode === 'live' ? (
      <Header leading="close" title="Live trade" actions={<RealMoneyHeaderTag />} />
    ) : (
      <Header leading="close" title="Practice trade" />
    );
  return (
    <ScrollScreen header={header} footer={footer} contentStyle={styles.content}>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  headerTag: { marginRight: spacing.xs },
});
