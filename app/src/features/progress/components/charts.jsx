import { daysBetween } from '@platespeak/rules/days';
import { roundTo } from '@platespeak/rules/numbers';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { useToday } from '#src/shared/state/index.js';
import { colors, space, text } from '#src/shared/theme/index.js';
import { dayText, wholeText } from '#src/shared/utils/format.js';
import { axisAround, thinned } from '../utils/chartScale.js';

const AXIS_WIDTH = 36;
const END_SPACE = 8;

// The page's gutters, and the card's padding and border.
const AROUND_CHART = 2 * (space.lg + space.md + 1);

function useFrame(goal) {
  return {
    width: useWindowDimensions().width - AROUND_CHART - AXIS_WIDTH,
    height: 120,
    noOfSections: 2,
    hideRules: true,
    disableScroll: true,
    endSpacing: 0,
    xAxisColor: colors.border,
    xAxisLabelsHeight: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: text.caption,
    formatYLabel: (label) =>
      Number(label) >= 1000 ? `${roundTo(label / 1000, 1)}k` : wholeText(label),
    showReferenceLine1: Boolean(goal),
    referenceLine1Position: goal,
    referenceLine1Config: { color: colors.secondary, dashWidth: 4, dashGap: 4, thickness: 1 },
  };
}

function DayRange({ points }) {
  const today = useToday();
  const days = [...new Set([points[0].day, points.at(-1).day])];
  return (
    <View style={styles.range}>
      {days.map((day) => (
        <Text key={day} style={text.caption}>
          {dayText(day, today)}
        </Text>
      ))}
    </View>
  );
}

/** Each point is `{ day, value }`. */
export function Bars({ points, color, goal }) {
  const frame = useFrame(goal);
  const slot = frame.width / points.length;
  return (
    <>
      <BarChart
        {...frame}
        data={points.map(({ value }) => ({ value }))}
        maxValue={axisAround([0, goal ?? 0, ...points.map(({ value }) => value)]).range}
        barWidth={slot * 0.7}
        spacing={slot * 0.3}
        initialSpacing={slot * 0.15}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        frontColor={color}
        disablePress
      />
      <DayRange points={points} />
    </>
  );
}

/** Each point is `{ day, value }`, drawn as a dot. The line follows `trend` where there is one. */
export function Line({ points: allPoints, color, goal }) {
  const frame = useFrame(goal);
  const points = thinned(allPoints);
  const { low, range } = axisAround(
    points.flatMap(({ value, trend = value }) => [value, trend, goal ?? value]),
  );
  const dayWidth =
    (frame.width - 2 * END_SPACE) / (daysBetween(points[0].day, points.at(-1).day) || 1);
  const spacingAfter = (index) =>
    dayWidth * daysBetween(points[index].day, (points[index + 1] ?? points[index]).day);
  const series = (valueOf) =>
    points.map((point, index) => ({ value: valueOf(point), spacing: spacingAfter(index) }));

  return (
    <>
      <LineChart
        {...frame}
        data={series(({ value, trend = value }) => trend)}
        data2={series(({ value }) => value)}
        yAxisOffset={low}
        maxValue={range}
        initialSpacing={END_SPACE}
        endSpacing={END_SPACE}
        color1={color}
        thickness1={2.5}
        hideDataPoints1
        color2="transparent"
        dataPointsColor2={points.length > 20 ? `${color}66` : color}
        dataPointsRadius2={points.length > 20 ? 2 : 3.5}
      />
      <DayRange points={points} />
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
});
