import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'brand', size = 40, round }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / (round ? 2 : 3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[tone].soft }]}>
      <Icon name={name} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
