import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radius } from '../../theme';

export interface QrCodeProps {
  value: string;
  /** Spoken, not shown. */
  label: string;
  size?: number;
}

/** Black on white in both themes, which is what scanners expect. */
export function QrDrawing({ value, label, size = 220 }: QrCodeProps): ReactElement {
  const code = useMemo(() => encode(value, { ecc: 'M', border: 4 }), [value]);
  const squares = code.data
    .flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={squares} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: radius.md, backgroundColor: 'white' },
});
