import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryBar, VictoryPie, VictoryStack } from 'victory-native';

interface StackedBarsProps {
  height: number;
  /** The value at the plot's top edge. */
  top: number;
  /** From the bottom of a stack up, each with one value for every bar. */
  layers: { color: string; values: number[] }[];
}

interface RingProps {
  height: number;
  slices: { color: string; value: number; label: string }[];
  labelColor: string;
}

// Bars are drawn this wide and then stretched, so nothing has to be measured first.
const DRAWN_WIDTH = 300;

export function StackedBars({ height, top, layers }: StackedBarsProps): ReactElement {
  const count = layers[0]?.values.length ?? 1;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${DRAWN_WIDTH} ${height}`}
      preserveAspectRatio="none"
    >
      <VictoryStack
        standalone={false}
        width={DRAWN_WIDTH}
        height={height}
        padding={0}
        domain={{ x: [0.5, count + 0.5], y: [0, top] }}
      >
        {layers.map(({ color, values }) => (
          <VictoryBar
            key={color}
            data={values.map((y, index) => ({ x: index + 1, y }))}
            barWidth={Math.min((DRAWN_WIDTH / count) * 0.66, 72)}
            style={{ data: { fill: color } }}
          />
        ))}
      </VictoryStack>
    </Svg>
  );
}

export function Ring({ height, slices, labelColor }: RingProps): ReactElement {
  const fontFamily = Platform.OS === 'ios' ? 'System' : 'sans-serif';
  return (
    <Svg width={height} height={height}>
      <VictoryPie
        standalone={false}
        width={height}
        height={height}
        padding={0}
        data={slices.map(({ value, label }) => ({ y: value, label }))}
        colorScale={slices.map(({ color }) => color)}
        innerRadius={height * 0.22}
        labelRadius={height * 0.36}
        padAngle={1.5}
        cornerRadius={5}
        style={{
          data: { strokeWidth: 0 },
          labels: {
            fill: labelColor,
            fontFamily,
            fontSize: 13,
            fontWeight: 700,
            textAnchor: 'middle',
            verticalAnchor: 'middle',
          },
        }}
      />
    </Svg>
  );
}
