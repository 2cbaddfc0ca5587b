import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { Label } from '../ui/Label';
import { Logo } from '../ui/Logo';

const LEFT = [
  { name: 'money', icon: 'wallet', tone: 'brand', tilt: '-6deg' },
  { name: 'bills', icon: 'receipt', tone: 'warning', tilt: '4deg' },
] as const;
const RIGHT = [
  { name: 'chores', icon: 'sync', tone: 'info', tilt: '5deg' },
  { name: 'chat', icon: 'chatbubbles', tone: 'danger', tilt: '-4deg' },
] as const;

/** Below this width the notes would crowd the logo and push the form off a small phone. */
const WIDTH_FOR_NOTES = 360;

function Notes({ notes }: { notes: typeof LEFT | typeof RIGHT }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.notes}>
      {notes.map(({ name, icon, tone, tilt }) => (
        <View key={name} style={[styles.note, { transform: [{ rotate: tilt }] }]}>
          <IconTile name={icon} tone={tone} size={30} round />
          <Label variant="caption" align="center" maxFontSizeMultiplier={1.2}>
            {t(`auth.promise.${name}`)}
          </Label>
        </View>
      ))}
    </View>
  );
}

/** The first thing anyone sees: the logo, between notes stuck up as on a fridge door. */
export function Welcome(): ReactElement {
  const styles = useStyles(createStyles);
  const roomy = useWindowDimensions().width >= WIDTH_FOR_NOTES;
  return (
    <View>
      <View style={styles.picture}>
        {roomy && <Notes notes={LEFT} />}
        <Logo size={roomy ? 96 : 56} />
        {roomy && <Notes notes={RIGHT} />}
      </View>
      <Label variant="display" level={1} align="center">
        {t('common.appName')}
      </Label>
      <Label tone="muted" align="center">
        {t('auth.tagline')}
      </Label>
    </View>
  );
}

const createStyles = ({ colors, radius, shadow, space }: Theme) =>
  StyleSheet.create({
    picture: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xl,
      marginVertical: space.md,
    },
    notes: { width: 96, gap: space.md },
    note: {
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.sm,
      paddingHorizontal: space.xs,
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.card,
      boxShadow: shadow.card,
    },
  });
