import type { Net } from '@evenhouse/core/contracts/balances';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { useStyles, useTheme, type Theme } from '../../theme';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Line } from '../ui/RowText';
import { textRoom } from '../ui/textRoom';
import { Touchable } from '../ui/Touchable';
import { standingOf, toneOf, useSignedMoney } from './netText';

function NetBar({ userId, netMinor, largest }: Net & { largest: number }): ReactElement {
  const styles = useStyles(createStyles);
  const { type } = useTheme();
  const navigation = useAppNavigation();
  const { me, nameOf, money } = useHouse();
  const signed = useSignedMoney();
  const name = nameOf(userId);
  const standing = t(`balances.statement.${standingOf(netMinor)}`, { name });
  return (
    <Touchable
      aria-label={t('common.fieldValue', { label: standing, value: money(Math.abs(netMinor)) })}
      onPress={() => navigation.navigate('Statement', { userId })}
      style={styles.row}
    >
      <MemberAvatar userId={userId} size={36} />
      <View style={styles.body}>
        <Line
          room={textRoom(name, type.strong.fontSize)}
          figure={
            <Label variant="strong" numeric tone={toneOf(netMinor)}>
              {signed(netMinor)}
            </Label>
          }
        >
          <Label variant="strong">
            {userId === me.userId ? t('balances.youLabel', { name }) : name}
          </Label>
        </Line>
        <View style={styles.track}>
          {netMinor !== 0 && (
            <View
              style={[
                styles.bar,
                netMinor > 0 ? styles.credit : styles.debt,
                { width: `${(Math.abs(netMinor) / largest) * 50}%` },
              ]}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** Debts grow left from the middle and credits right. A former member shows until settled. */
export function NetBars({ nets }: { nets: Net[] }): ReactElement {
  const { memberOf } = useHouse();
  const largest = Math.max(...nets.map(({ netMinor }) => Math.abs(netMinor)));
  return (
    <Group label={t('balances.nets')} note={t('balances.netsNote')}>
      {nets
        .filter(({ userId, netMinor }) => netMinor !== 0 || memberOf(userId)?.status === 'active')
        .map((net) => (
          <NetBar key={net.userId} {...net} largest={largest} />
        ))}
    </Group>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: 10,
      borderRadius: radius.card,
      outlineOffset: -2,
    },
    body: { flex: 1, gap: 6 },
    track: { height: 8, borderRadius: 4, backgroundColor: colors.neutral.soft },
    bar: { position: 'absolute', height: 8, minWidth: 3 },
    credit: {
      left: '50%',
      borderTopRightRadius: 4,
      borderBottomRightRadius: 4,
      backgroundColor: colors.brand.fill,
    },
    debt: {
      right: '50%',
      borderTopLeftRadius: 4,
      borderBottomLeftRadius: 4,
      backgroundColor: colors.danger.fill,
    },
  });
