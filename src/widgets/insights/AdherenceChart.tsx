import {useId, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import Svg, {Rect} from 'react-native-svg';
import type {Dose} from '../../features/doses/dose';
import {listDailyAdherence} from '../../features/insights/adherenceReport';
import {describeDailyAdherence} from '../../features/insights/describeAdherence';
import {useDateTimeFormatter} from '../../shared/store/hooks';
import {colors, spacing} from '../../shared/theme';
import type {DateRange} from '../../shared/time';
import {Text} from '../../shared/ui';
import {ChartGradient} from './ChartGradient';
import {PLOT_ONLY_PROPS} from './plotOnlyProps';
import {useChartWidth} from './useChartWidth';

const HEIGHT = 108;
const GAP_TO_BAR_RATIO = 0.45;
const MAX_LABELLED_DAY_COUNT = 7;

const BarFill = (): ReactNode => {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
    >
      <ChartGradient id={gradientId} />
      <Rect width="1" height="1" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

const renderBarFill = (): ReactNode => <BarFill />;

type AdherenceChartProps = {doses: Dose[]; dateRange: DateRange};

/** One bar a day up to today. A day without a counted dose has a dash, unlike a day of 0%. */
export const AdherenceChart = ({
  doses,
  dateRange,
}: AdherenceChartProps): ReactNode => {
  const {t} = useTranslation();
  const formatter = useDateTimeFormatter();
  const width = useChartWidth();
  const days = listDailyAdherence(doses, dateRange);
  const barWidth = width / (days.length + (days.length - 1) * GAP_TO_BAR_RATIO);
  const hasDayLabels = days.length <= MAX_LABELLED_DAY_COUNT;
  const labels = hasDayLabels
    ? days.map(({localDate}) =>
        formatter.formatDate(localDate, 'weekday').slice(0, 2),
      )
    : [formatter.formatDate(dateRange.startDate, 'short'), t('date.today')];

  return (
    <View
      accessible
      role="img"
      aria-label={describeDailyAdherence(days, formatter)}
      style={styles.chart}
    >
      <View aria-hidden style={styles.plot}>
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {days.map(({localDate, adherence}) => (
            <View
              key={localDate}
              style={[
                styles.bar,
                adherence.percent === null ? styles.dash : styles.track,
                {width: barWidth},
              ]}
            />
          ))}
        </View>
        <BarChart
          {...PLOT_ONLY_PROPS}
          data={days.map(({adherence}) => ({value: adherence.percent ?? 0}))}
          maxValue={100}
          width={width}
          height={HEIGHT}
          initialSpacing={0}
          spacing={barWidth * GAP_TO_BAR_RATIO}
          barWidth={barWidth}
          barStyle={styles.bar}
          frontColor={colors.transparent}
          barInnerComponent={renderBarFill}
          disablePress
        />
      </View>
      <View style={styles.columns}>
        {labels.map(label => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            align="center"
            style={{minWidth: barWidth}}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: spacing.small, paddingTop: spacing.small},
  plot: {height: HEIGHT, overflow: 'hidden', pointerEvents: 'none'},
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: {borderRadius: 12},
  track: {height: HEIGHT, backgroundColor: colors.track},
  dash: {height: 4, backgroundColor: colors.trackStrong},
});
