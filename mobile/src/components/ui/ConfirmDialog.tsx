import type { ReactElement } from 'react';
import { Animated, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSpring } from '../../hooks/useSpring';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { Button } from './Button';
import type { Question } from './confirm';
import { Label } from './Label';
import { ModalLayer } from './ModalLayer';

// An answer often closes the sheet that asked. When two native modals close at once, iOS dismisses
// only the upper one, and the other goes on swallowing every touch.
const IN_PLACE = Platform.OS === 'ios';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
  answer,
}: Question): ReactElement {
  const styles = useStyles(createStyles);
  const scale = useSpring(1, 0.94);
  return (
    <ModalLayer inPlace={IN_PLACE} label={title} onClose={() => answer(false)} style={styles.layer}>
      <Animated.View style={[styles.dialog, { transform: [{ scale }] }]}>
        <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.content}>
          <Label variant="title" level={2}>
            {title}
          </Label>
          {message ? <Label tone="muted">{message}</Label> : null}
          <Button
            label={confirmLabel}
            tone={destructive ? 'danger' : 'brand'}
            onPress={() => answer(true)}
            style={styles.confirm}
          />
          <Button
            label={cancelLabel}
            variant="tinted"
            tone="neutral"
            onPress={() => answer(false)}
          />
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const createStyles = ({ colors, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    layer: { justifyContent: 'center' },
    dialog: {
      width: '88%',
      maxWidth: 360,
      maxHeight: '85%',
      borderRadius: radius.card + space.xs,
      backgroundColor: colors.surface,
      boxShadow: shadow.floating,
    },
    scroll: { borderRadius: radius.card + space.xs },
    content: { gap: space.sm, padding: space.xl },
    confirm: { marginTop: space.md },
  });
