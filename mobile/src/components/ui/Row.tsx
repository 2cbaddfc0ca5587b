import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type Theme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Label } from './Label';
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

/** More characters than the narrowest column holds in a few lines. */
const WORDY = 56;

function RowContent(row: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { title, subtitle, icon, destructive, struck, value, valueCaption, valueTone } = row;
  const wordy = title.length + (subtitle?.length ?? 0) > WORDY;
  const chevron = row.onPress && !destructive && row.trailing === undefined && !row.action;
  return (
    <>
      {icon ? <IconTile name={icon} tone={destructive ? 'danger' : row.tone} /> : row.leading}
      <View style={styles.middle}>
        <View style={[styles.text, wordy && styles.wordy]}>
          <Label
            variant="strong"
            tone={destructive ? 'danger' : struck ? 'muted' : undefined}
            style={struck && styles.struck}
          >
            {title}
          </Label>
          {subtitle ? (
            <Label variant="small" tone="muted">
              {subtitle}
            </Label>
          ) : null}
          {row.children}
        </View>
        {value || valueCaption ? (
          <View style={styles.value}>
            {value ? (
              <Label variant="strong" tone={valueTone} numeric align="right">
                {value}
              </Label>
            ) : null}
            {valueCaption ? (
              <Label variant="caption" tone={row.captionTone ?? 'muted'} numeric align="right">
                {valueCaption}
              </Label>
            ) : null}
          </View>
        ) : null}
      </View>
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

const createStyles = ({ gutter, largeText, radius, space, textScale }: Theme) =>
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
    },
    afterControl: { paddingLeft: space.xs },
    beforeAction: { paddingRight: space.sm },
    // A value too wide to stand beside the title moves under it, so an amount is never cut.
    middle: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.sm,
    },
    text: { flexGrow: 1, flexShrink: 1, flexBasis: 88 * textScale, gap: 1 },
    wordy: { flexBasis: 140 * textScale },
    struck: { textDecorationLine: 'line-through' },
    value: { marginLeft: 'auto', maxWidth: '100%' },
    control: { paddingLeft: space.sm },
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      marginLeft: 'auto',
      maxWidth: largeText ? '100%' : '50%',
      paddingRight: space.md,
      paddingVertical: space.xs,
    },
  });
