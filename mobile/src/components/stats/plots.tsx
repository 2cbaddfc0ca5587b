import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { Bar, Slice, VictoryBar, VictoryPie, VictoryStack } from 'victory-native';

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

// Victory fills in the props of these two. Its own path and label pass on some that browsers reject.
function Shape({
  d,
  transform,
  style,
}: {
  d?: string;
  transform?: string;
  style?: { fill: string };
}): ReactElement {
  return <Path d={d} transform={transform} fill={style?.fill} />;
}

function SliceLabel({
  x,
  y,
  text,
  color,
}: {
  x?: number;
  y?: number;
  text?: string;
  color: string;
}): ReactElement {
  const fontFamily = Platform.OS === 'ios' ? 'System' : 'sans-serif';
  return (
    <Text
      x={x}
      y={y}
      dy={4.5}
      fill={color}
      fontFamily={fontFamily}
      fontSize={13}
      fontWeight={700}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}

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
            dataComponent={<Bar pathComponent={<Shape />} />}
          />
        ))}
      </VictoryStack>
    </Svg>
  );
}

export function Ring({ height, slices, labelColor }: RingProps): ReactElement {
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
        dataComponent={<Slice pathComponent={<Shape />} />}
        labelComponent={<SliceLabel color={labelColor} />}
      />
    </Svg>
  );
}
