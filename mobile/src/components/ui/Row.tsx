import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, useTheme, type Theme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Further lines under the subtitle, such as badges. */
  children?: ReactNode;
  icon?: IconName;
  /** Tints the icon's tile. */
  tone?: Tone;
  /** Red title and tile. */
  destructive?: boolean;
  /** Crosses the title out: done, or deleted. */
  struck?: boolean;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** A figure or a short text at the right, with `valueCaption` under it. */
  value?: string;
  valueCaption?: string;
  valueTone?: Tone | 'muted';
  captionTone?: Tone | 'muted';
  /** Not a control. Replaces the chevron of a row that can be pressed; `null` just removes it. */
  trailing?: ReactNode;
  /** Controls of their own, at the left and the right, outside the part that `onPress` covers. */
  control?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Spoken in place of the row's text. */
  spokenLabel?: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
}

function RowContent(row: RowProps): ReactElement {
  const { icon, destructive } = row;
  const { largeText } = useTheme();
  const chevron = row.onPress && !destructive && row.trailing === undefined && !row.action;
  return (
    <>
      {icon
        ? !largeText && <IconTile name={icon} tone={destructive ? 'danger' : row.tone} />
        : row.leading}
      <RowText {...row} />
      {chevron ? <Icon name="chevron-forward" size={16} tone="muted" /> : row.trailing}
    </>
  );
}

export function Row(row: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { control, action, onPress } = row;
  const body = [styles.body, !!control && styles.afterControl, !!action && styles.beforeAction];
  return (
    <View style={styles.row}>
      {control ? <View style={styles.control}>{control}</View> : null}
      {onPress ? (
        <Touchable
          role={row.role}
          aria-checked={row.checked}
          aria-label={row.spokenLabel}
          disabled={row.disabled}
          onPress={onPress}
          style={body}
        >
          <RowContent {...row} />
        </Touchable>
      ) : (
        <View style={body}>
          <RowContent {...row} />
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const createStyles = ({ gutter, largeText, radius, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    body: {
      flexGrow: 1,
      flexShrink: 1,
      // An action that leaves less than this moves to a line of its own.
      flexBasis: largeText ? '70%' : '36%',
      flexDirection: 'row',
      alignItems: 'center',
      // Tighter on a narrow phone, as the gutter is.
      gap: gutter / 2,
      paddingHorizontal: gutter / 2 + space.xs,
      minHeight: 56,
      paddingVertical: 10,
      borderRadius: radius.card,
      // The card clips whatever is outside the row, a focus ring included.
      outlineOffset: -2,
    },
    afterControl: { paddingLeft: space.xs },
    beforeAction: { paddingRight: space.sm },
    control: { paddingLeft: space.sm },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: 'auto',
      maxWidth: largeText ? '100%' : '50%',
      paddingRight: space.md,
      paddingVertical: largeText ? space.sm : 0,
    },
  });
