import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { formatTime, t } from '../../locales';
import { useStyles, useTheme, type Theme } from '../../theme';
import { PhotoThumb } from '../photos/PhotoThumb';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { Touchable } from '../ui/Touchable';
import type { ChatEntry } from './chatRows';
import { LinkedText, splitLinks } from './LinkedText';

const TIME_CHARACTER_WIDTH = 7;

interface BubbleProps {
  entry: ChatEntry;
  isMine: boolean;
  onOptions: () => void;
}

export function Bubble({ entry, isMine, onOptions }: BubbleProps): ReactElement {
  const styles = useStyles(createStyles);
  const { photoUrl, deleted, unsent } = entry;
  const name = useHouse().nameOf(entry.senderId);
  const time = formatTime(entry.sentAt);
  const text = deleted ? t('chat.deleted') : entry.text;
  const parts = useMemo(() => splitLinks(text), [text]);
  // The time sits in the corner, and the last line ends in a blank that keeps the text clear of it.
  const timeWidth = (time.length + 1) * TIME_CHARACTER_WIDTH * useTheme().textScale;

  const isFilled = isMine && !deleted && !unsent;
  const shape = [
    styles.bubble,
    isMine ? styles.fromRight : styles.fromLeft,
    isFilled && styles.filled,
    unsent && styles.unsent,
    deleted && styles.hollow,
  ];
  const words = (
    <View style={[styles.words, !!photoUrl && styles.underPhoto]}>
      <LinkedText
        parts={parts}
        tone={deleted ? 'muted' : undefined}
        style={[isFilled && styles.onFilled, deleted && styles.italic]}
      >
        <View style={{ width: timeWidth, height: 1 }} />
      </LinkedText>
      <Label
        variant="caption"
        tone="muted"
        numeric
        style={[styles.time, isFilled && styles.onFilled]}
      >
        {time}
      </Label>
    </View>
  );

  if (deleted) return <View style={shape}>{words}</View>;
  if (!photoUrl && !parts.some(({ url }) => url)) {
    return (
      <Touchable
        aria-label={t('chat.spokenMessage', { name, time, text })}
        onPress={onOptions}
        onLongPress={onOptions}
        style={shape}
      >
        {words}
      </Touchable>
    );
  }
  // A button cannot hold a link or a photo, so these get their options beside them.
  return (
    <>
      <View style={shape}>
        {photoUrl ? (
          <View style={styles.photo}>
            <PhotoThumb
              url={photoUrl}
              label={t('chat.photoFrom', { name })}
              onLongPress={onOptions}
            />
          </View>
        ) : null}
        {words}
      </View>
      <View style={styles.options}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('chat.optionsFor', { name, time })}
          onPress={onOptions}
        />
      </View>
    </>
  );
}

const createStyles = ({ colors, radius, size, space }: Theme) =>
  StyleSheet.create({
    bubble: {
      flexShrink: 1,
      maxWidth: '84%',
      minHeight: size.target,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
    },
    fromLeft: { borderTopLeftRadius: 6 },
    fromRight: { borderTopRightRadius: 6 },
    filled: { backgroundColor: colors.primary, borderColor: colors.primary },
    unsent: { backgroundColor: colors.brand.soft, borderColor: colors.brand.fill },
    hollow: { backgroundColor: 'transparent', borderColor: colors.inputBorder },
    photo: { padding: 3, paddingBottom: 0 },
    words: { paddingHorizontal: space.md, paddingVertical: 10 },
    underPhoto: { maxWidth: 226, paddingVertical: 6 },
    italic: { fontStyle: 'italic' },
    time: { position: 'absolute', right: space.md, bottom: 7, fontWeight: '400' },
    onFilled: { color: colors.onPrimary },
    options: { alignSelf: 'center' },
  });
