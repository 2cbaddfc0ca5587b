import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import type { TabName } from '../../navigation/tabs';
import { radius, useTheme } from '../../theme';
import { CountBadge, labelWithCount } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';

const ICONS = {
  Expenses: 'wallet',
  Chores: 'sync-circle',
  Todos: 'checkbox',
  Bills: 'receipt',
  Chat: 'chatbubbles',
} as const satisfies Record<TabName, string>;

const LONG_LABEL = 8;

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  badge?: number;
  onPress: () => void;
}

export function TabButton({ name, selected, badge, onPress }: TabButtonProps): ReactElement {
  const label = t(`common.tabs.${name}`);
  const { cramped } = useTheme();
  const tone = selected ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={labelWithCount(label, badge)}
      // Five labels leave no room to grow; with large text, iOS shows this on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone={tone} />
        <CountBadge count={badge} style={styles.badge} />
      </View>
      <Label
        variant="caption"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
        style={[styles.label, cramped && label.length > LONG_LABEL && styles.condensed]}
      >
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  // In a column, a phone would squeeze "99+" into the icon's width.
  icon: { flexDirection: 'row' },
  badge: { top: -6, left: 17 },
  label: { fontSize: 11, fontWeight: '600' },
  condensed: { fontSize: 10, letterSpacing: -0.4 },
});
