import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Label } from '../ui/Label';
import { useTypists } from './useTyping';

/** Keeps its height while nobody types, so the messages above it stay still. */
export function TypingLine(): ReactElement {
  const styles = useStyles(createStyles);
  const { house, nameOf } = useHouse();
  const [first, second] = useTypists(house.id);
  return (
    <Label
      variant="caption"
      tone="brand"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.line}
    >
      {second ? t('chat.severalTyping') : first && t('chat.typing', { name: nameOf(first) })}
    </Label>
  );
}

const createStyles = ({ gutter }: Theme) =>
  StyleSheet.create({ line: { minHeight: 22, paddingTop: 3, paddingHorizontal: gutter } });
