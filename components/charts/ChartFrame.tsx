import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Text, type TextAnchor } from 'react-native-svg';
import { COLORS, FONTS, TONES } from '@/constants/theme';
import { useWording } from '@/hooks/useWording';
import { shortAmount } from '@/utils/format';
import { MARGIN, type Scale } from './plot';
import { ZeroLine } from './ZeroLine';

const TICK_COUNT = 4;
const LABEL = { fill: TONES.secondary, fontFamily: FONTS.regular, fontSize: 11 };

export interface AxisLabel {
  x: number;
  text: string;
  anchor: TextAnchor;
}

interface Props {
  label: string;
  width: number;
  height: number;
  y: Scale;
  xLabels: readonly AxisLabel[];
  onTouch: (x: number) => void;
  children: ReactNode;
}

/** A chart's axes, zero line and touch surface. */
export function ChartFrame({
  label,
  width,
  height,
  y,
  xLabels,
  onTouch,
  children,
}: Props): ReactElement {
  const { language } = useWording();
  const touch = ({ nativeEvent }: GestureResponderEvent): void => onTouch(nativeEvent.locationX);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={width} height={height}>
        {y.ticks(TICK_COUNT).map((amount) => (
          <Fragment key={amount}>
            {amount !== 0 && (
              <Line
                x1={MARGIN.left}
                x2={width}
                y1={y(amount)}
                y2={y(amount)}
                stroke={COLORS.faintGlass}
              />
            )}
            <Text {...LABEL} x={MARGIN.left - 5} y={y(amount) + 4} textAnchor="end">
              {shortAmount(amount, language)}
            </Text>
          </Fragment>
        ))}
        {xLabels.map(({ x, text, anchor }) => (
          <Text key={x} {...LABEL} x={x} y={height - 4} textAnchor={anchor}>
            {text}
          </Text>
        ))}
        <ZeroLine from={MARGIN.left} to={width} y={y(0)} />
        {children}
      </Svg>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
      />
    </View>
  );
}
