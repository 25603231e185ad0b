import {uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import {listChartPoints} from '../../features/insights/listChartPoints';
import {
  describeSeries,
  type ReadingSeries,
} from '../../features/insights/readingSeries';
import {formatReadingValue} from '../../features/records/readingValue';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, gradients, spacing, useFontStyle} from '../../shared/theme';
import {Row, Text} from '../../shared/ui';
import {PLOT_ONLY_PROPS} from './plotOnlyProps';
import {useChartWidth} from './useChartWidth';

const HEIGHT = 160;
const SINGLE_VALUE_HEIGHT = 72;
const POINT_RADIUS = 6;
const DIGIT_WIDTH = 11;
// Beyond this count, the markers overlap and hide the line.
const MAX_MARKER_COUNT = 24;

type ReadingChartProps = {series: ReadingSeries};

/** The axes name only values and dates that were entered, so nothing suggests a normal range. */
export const ReadingChart = ({series}: ReadingChartProps): ReactNode => {
  const formatter = useDateTimeFormatter();
  const {readings, first, latest} = series;
  const values = readings.map(reading => reading.value);
  const valueLabels = uniq([Math.max(...values), Math.min(...values)]).map(
    formatReadingValue,
  );
  const dateLabels = uniq([first.takenOn, latest.takenOn]).map(date =>
    formatter.formatDate(date, 'shortWithYear'),
  );

  const hasSingleValue = valueLabels.length === 1;
  const height = hasSingleValue ? SINGLE_VALUE_HEIGHT : HEIGHT;
  const axisWidth =
    DIGIT_WIDTH * Math.max(...valueLabels.map(label => label.length));
  const plotWidth = useChartWidth() - axisWidth;
  // Puts the extreme points on the rules, which run through the middle of their labels.
  const inset = useFontStyle('caption').lineHeight / 2;
  const lineWidth = plotWidth - 2 * inset;
  const points = listChartPoints(readings).map(({x, y}) => ({
    x: inset + x * lineWidth,
    y: inset + y * (height - 2 * inset),
  }));
  // The library closes the area by the chart's spacing, ignoring each point's own.
  const meanSpacing = lineWidth / Math.max(1, points.length - 1);
  const hasMarkers = points.length <= MAX_MARKER_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={describeSeries(series, formatter)}
      style={styles.chart}
    >
      <View
        style={[
          styles.valueAxis,
          hasSingleValue && styles.singleValue,
          {height},
        ]}
      >
        {valueLabels.map(label => (
          <View key={label} style={styles.tick}>
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              style={{minWidth: axisWidth}}
            >
              {label}
            </Text>
            <View style={[styles.rule, {marginLeft: inset}]} />
          </View>
        ))}
        <View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.plot, {left: axisWidth}]}
        >
          <LineChart
            {...PLOT_ONLY_PROPS}
            data={points.map(({x, y}, index) => ({
              value: y,
              spacing: (points[index + 1]?.x ?? plotWidth) - x,
            }))}
            initialSpacing={points[0]?.x}
            spacing={meanSpacing}
            maxValue={height}
            width={plotWidth}
            height={height}
            color={gradients.chart.start}
            thickness={hasMarkers ? 4 : 2}
            areaChart
            startFillColor={gradients.chart.start}
            endFillColor={gradients.chart.end}
            startOpacity={0.22}
            endOpacity={0}
            hideDataPoints={!hasMarkers}
            dataPointsRadius={POINT_RADIUS}
            dataPointsColor={colors.accent}
          />
        </View>
      </View>
      <Row
        justify={dateLabels.length === 1 ? 'center' : 'space-between'}
        wraps
        style={{paddingLeft: axisWidth}}
      >
        {dateLabels.map(label => (
          <Text key={label} variant="caption" color="textSecondary">
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: spacing.tiny, paddingVertical: spacing.tiny},
  valueAxis: {justifyContent: 'space-between'},
  singleValue: {justifyContent: 'center'},
  tick: {flexDirection: 'row', alignItems: 'center'},
  rule: {flex: 1, height: 2, backgroundColor: colors.track},
  plot: {overflow: 'hidden', pointerEvents: 'none'},
});
