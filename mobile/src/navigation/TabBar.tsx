import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { TAB_ROLE, Touchable } from '../components/Touchable';
import { createStyles, fonts, radius, spacing } from '../theme';
import type { TabParamList } from './routes';

const ICONS: Record<keyof TabParamList, IconComponent> = {
  Home: House,
  Search,
  News: Newspaper,
  Timeline: MessagesSquare,
  Portfolio: ChartPie,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(spacing.xs, insets.bottom - spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? 'primary' : 'textTertiary';

        function handlePress() {
          // useScrollToTop listens for this event.
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isFocused}
            onPress={handlePress}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isFocused && styles.focusedPill]}>
              <Icon icon={ICONS[route.name as keyof TabParamList]} size={21} color={color} />
            </View>
            <Text
              variant="footnote"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={isFocused && styles.focusedLabel}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 2 },
  pill: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  focusedPill: { backgroundColor: colors.primaryContainer },
  focusedLabel: { fontFamily: fonts.semibold },
}));
