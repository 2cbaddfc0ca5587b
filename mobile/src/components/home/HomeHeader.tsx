import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBadges } from '../../hooks/useBadges';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useStyles, type Theme } from '../../theme';
import { HouseSwitcher } from '../houses/HouseSwitcher';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';

const LINKS = [
  { name: 'HouseInfo', icon: 'home-outline' },
  { name: 'Discover', icon: 'compass-outline' },
  { name: 'Inbox', icon: 'notifications-outline' },
  { name: 'Settings', icon: 'settings-outline' },
] as const;

export interface HomeHeaderProps {
  title: string;
  /** Beside the title: a compact tinted button, or frosted icon buttons. */
  action?: ReactNode;
}

export function HomeHeader({ title, action }: HomeHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const badges = useBadges();
  return (
    <View style={styles.header}>
      <View style={[styles.line, styles.links]}>
        <View style={styles.switcher}>
          <HouseSwitcher />
        </View>
        {LINKS.map(({ name, icon }) => (
          <IconButton
            key={name}
            icon={icon}
            tone="brand"
            badge={name === 'Inbox' ? badges.inbox : 0}
            label={t(`common.links.${name}`)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
      <View style={[styles.line, styles.titles]}>
        <Label variant="display" level={1}>
          {title}
        </Label>
        <View style={styles.line}>{action}</View>
      </View>
    </View>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    header: { paddingHorizontal: gutter, paddingVertical: space.xs },
    line: { flexDirection: 'row', alignItems: 'center' },
    // Puts the last icon itself, not its target, against the gutter.
    links: { marginRight: -space.md },
    switcher: { flex: 1, alignItems: 'flex-start' },
    titles: { minHeight: 44, flexWrap: 'wrap', justifyContent: 'space-between' },
  });
