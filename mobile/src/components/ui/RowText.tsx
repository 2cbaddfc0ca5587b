import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { Label } from './Label';
import type { RowProps } from './Row';
import { textRoom } from './textRoom';

/** Holds a date and a short name. */
const BYLINE = 88;

interface LineProps {
  /** The least width for the text. A figure that leaves less moves under it, and is never cut. */
  room: number;
  figure: ReactNode;
  /** Puts the figure beside the middle of the text, not its first line. */
  centred?: boolean;
  children: ReactNode;
}

export function Line({ room, figure, centred, children }: LineProps): ReactElement {
  const flexBasis = room * useTheme().textScale;
  return (
    <View style={[styles.line, centred && styles.centred]}>
      <View style={[styles.text, { flexBasis }]}>{children}</View>
      <View style={styles.figure}>{figure}</View>
    </View>
  );
}

export function RowText(row: RowProps): ReactElement {
  const { type } = useTheme();
  const titleRoom = textRoom(row.title, type.strong.fontSize);
  const subtitleRoom = row.subtitle
    ? Math.max(textRoom(row.subtitle, type.small.fontSize), BYLINE)
    : 0;
  const title = (
    <Label
      variant="strong"
      tone={row.destructive ? 'danger' : row.struck ? 'muted' : undefined}
      style={row.struck && styles.struck}
    >
      {row.title}
    </Label>
  );
  const subtitle = !!row.subtitle && (
    <Label variant="small" tone="muted">
      {row.subtitle}
    </Label>
  );
  const value = !!row.value && (
    <Label variant="strong" tone={row.valueTone} numeric align="right">
      {row.value}
    </Label>
  );
  const caption = !!row.valueCaption && (
    <Label
      variant="caption"
      tone={row.captionTone ?? 'muted'}
      numeric
      align="right"
      style={styles.caption}
    >
      {row.valueCaption}
    </Label>
  );

  if (!value && !caption)
    return (
      <View style={styles.column}>
        {title}
        {subtitle}
        {row.children}
      </View>
    );
  // Two lines of their own, so that a wide caption takes no room from the title.
  if (subtitle && caption) {
    return (
      <View style={styles.column}>
        <Line room={titleRoom} figure={value}>
          {title}
        </Line>
        <Line room={subtitleRoom} figure={caption}>
          {subtitle}
        </Line>
        {row.children}
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <Line
        centred
        room={Math.max(titleRoom, subtitleRoom)}
        figure={
          <>
            {value}
            {caption}
          </>
        }
      >
        {title}
        {subtitle}
      </Line>
      {row.children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centred: { alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
  figure: { marginLeft: 'auto', maxWidth: '100%' },
  // On the subtitle's baseline.
  caption: { paddingTop: 2 },
  struck: { textDecorationLine: 'line-through' },
});
