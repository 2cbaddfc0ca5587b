import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';

const ICONS: Record<Tone, IconName> = {
  brand: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
  warning: 'warning',
  neutral: 'information-circle',
};

interface NoticeProps {
  /** Without one nothing is drawn, so `<Notice message={form.error} />` needs no condition. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
}

/** An inline message; an error unless given another tone. */
export function Notice({
  message,
  title,
  tone = 'danger',
  icon = ICONS[tone],
  action,
}: NoticeProps): ReactElement | null {
  const { soft, fill } = useTheme().colors[tone];
  useEffect(() => {
    // iOS has no live regions.
    if (message && tone === 'danger' && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, tone]);
  if (!message) return null;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: soft, borderColor: `${fill}33` }]}
    >
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.text}>
        {title ? (
          <Label variant="smallStrong" tone={tone}>
            {title}
          </Label>
        ) : null}
        <Label variant="small" tone={tone}>
          {message}
        </Label>
        {action && (
          <Button {...action} compact variant="tinted" tone={tone} style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start' },
});
