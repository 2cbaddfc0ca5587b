import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Label } from './Label';

interface HeadlineProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** A `Figure`, and what belongs under it. */
  children: ReactNode;
}

/** The first row of the first group on a record's screen. */
export function Headline({ icon, tone, title, subtitle, children }: HeadlineProps): ReactElement {
  return (
    <View style={styles.headline}>
      <View style={styles.heading}>
        <IconTile name={icon} tone={tone} size={48} />
        <View style={styles.titles}>
          <Label variant="heading" level={2} selectable>
            {title}
          </Label>
          <Label variant="small" tone="muted">
            {subtitle}
          </Label>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.sm, padding: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
