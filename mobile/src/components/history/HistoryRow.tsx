import type { HistoryEntry } from '@evenhouse/core/contracts/history';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useStyles, type Theme, type Tone } from '../../theme';
import type { IconName } from '../ui/Icon';
import { Label } from '../ui/Label';
import { Row, type RowProps } from '../ui/Row';
import { useDescribeChanges } from './useDescribeChanges';

const ACTION_LOOKS: Record<HistoryEntry['action'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'add', tone: 'brand' },
  changed: { icon: 'create-outline', tone: 'warning' },
  deleted: { icon: 'trash-outline', tone: 'danger' },
  restored: { icon: 'refresh', tone: 'info' },
};

interface HistoryRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'value' | 'valueCaption' | 'struck' | 'onPress'
> {
  entry: HistoryEntry;
  /** Shown for an addition, so that edits and deletions stand out among many. */
  subjectLook?: Pick<RowProps, 'icon' | 'tone'>;
  /** A button under the row. */
  button?: ReactNode;
}

/** A row with its action's icon and, for an edit, the old and new values under it. */
export function HistoryRow({ entry, subjectLook, button, ...row }: HistoryRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const describeChanges = useDescribeChanges();
  const changes =
    entry.subject === 'expense' && entry.previous
      ? describeChanges(entry.previous, entry.values)
      : [];
  return (
    <View>
      <Row
        {...ACTION_LOOKS[entry.action]}
        {...(entry.action === 'added' && subjectLook)}
        {...row}
        trailing={null}
      />
      {changes.length > 0 && (
        <Label variant="small" numeric style={styles.below}>
          {changes.join('\n')}
        </Label>
      )}
      {button ? <View style={[styles.below, styles.button]}>{button}</View> : null}
    </View>
  );
}

const createStyles = ({ gutter, largeText }: Theme) =>
  StyleSheet.create({
    // In line with the row's text, past its padding and its tile.
    below: {
      paddingLeft: gutter / 2 + space.xs + (largeText ? 0 : 40 + gutter / 2),
      paddingRight: space.lg,
      paddingBottom: space.md,
    },
    button: { alignItems: 'flex-start', marginTop: -space.sm, paddingBottom: space.sm },
  });
