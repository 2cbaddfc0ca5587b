import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContent } from '../../api/contentApi';
import { useEntitlement } from '../../api/premiumApi';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useStyles, type Theme } from '../../theme';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Label } from '../ui/Label';
import { ServerPicture } from '../ui/ServerPicture';
import { Touchable } from '../ui/Touchable';
import { useOpenContent } from './useOpenContent';

function Banner(): ReactElement | null {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const open = useOpenContent();
  const { items } = useContent('banner');
  // One is drawn and kept: a banner that changes under the thumb gets tapped by mistake.
  const [draw] = useState(Math.random);
  const ad = items[Math.floor(draw * items.length)];
  if (!ad) return null;

  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={t('discover.adLabel', { title: ad.title, summary: ad.summary })}
        onPress={() => open(ad)}
        style={[styles.line, styles.ad]}
      >
        {ad.imageUrl && <ServerPicture url={ad.imageUrl} style={styles.picture} />}
        <View style={styles.text}>
          <Label variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {ad.title}
          </Label>
          <Label variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {ad.summary}
          </Label>
        </View>
        <Badge tone="neutral" label={t('discover.types.banner')} />
      </Touchable>
      <IconButton
        icon="eye-off-outline"
        label={t('discover.removeAds')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

/** Waits for the entitlement, so that a premium member never sees an ad flash by. */
export function AdBanner(): ReactElement | null {
  return useEntitlement().data?.premium === false ? <Banner /> : null;
}

const createStyles = ({ colors, radius, shadow, size, space }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    ad: { flex: 1, minHeight: size.target + 2, paddingLeft: 6, borderRadius: radius.lg },
    picture: {
      width: 34,
      height: 34,
      borderRadius: radius.lg - 6,
      backgroundColor: colors.neutral.soft,
    },
    text: { flex: 1, paddingLeft: space.xs },
  });
