import type { Stats, StatsPeriod } from '@evenhouse/core/contracts/stats';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { shareFile } from '../../services/shareFile';
import { space, useTheme } from '../../theme';
import { Label } from '../ui/Label';
import { Logo } from '../ui/Logo';
import { toast } from '../ui/toast';
import { CategoryCard } from './CategoryCard';
import { MemberCard } from './MemberCard';
import { periodName } from './statsLook';
import { Totals } from './Totals';

interface PosterProps {
  stats: Stats;
  period: StatsPeriod;
  onDone: () => void;
}

/** Lays the statistics out as a picture, off screen, and shares it as a PNG once it is drawn. */
export function Poster({ stats, period, onDone }: PosterProps): ReactElement {
  const { colors } = useTheme();
  const { house } = useHouse();
  const poster = useRef<View>(null);
  const started = useRef(false);

  const share = async (): Promise<void> => {
    if (started.current) return;
    started.current = true;
    try {
      await new Promise(requestAnimationFrame);
      // iOS draws a view that is off screen only when asked to render it in a context.
      const options = { format: 'png', result: 'base64', useRenderInContext: true } as const;
      const png = atob(await captureRef(poster, options));
      await shareFile({
        name: `evenhouse-${period.to}.png`,
        mimeType: 'image/png',
        content: Uint8Array.from(png, (byte) => byte.charCodeAt(0)),
      });
    } catch {
      toast({ message: t('stats.shareFailed') });
    }
    onDone();
  };

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={poster} collapsable={false}>
        <LinearGradient colors={colors.backdrop} style={styles.poster}>
          <View style={styles.heading}>
            <View style={styles.names}>
              <Label variant="overline" tone="brand">
                {periodName(period)}
              </Label>
              <Label variant="display">{house.name}</Label>
            </View>
            <View style={styles.names}>
              <Totals stats={stats} />
            </View>
          </View>
          <CategoryCard poster stats={stats} />
          <MemberCard poster stats={stats} />
          <View style={styles.credit}>
            <Logo size={24} onLoadEnd={share} />
            <Label variant="smallStrong" tone="brand">
              {t('stats.madeWith')}
            </Label>
          </View>
        </LinearGradient>
      </View>
    </View>
  );
}

const WIDTH = 760;

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * WIDTH, width: WIDTH },
  poster: { gap: space.lg, padding: space.xxl, paddingBottom: space.xl },
  heading: { flexDirection: 'row', gap: space.xxl, paddingHorizontal: space.xl },
  names: { flex: 1 },
  credit: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
