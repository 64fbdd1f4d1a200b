import type {Analytics} from '@postnook/domain/analytics/callables';
import {getCalendarDate} from '@postnook/domain/shared/time';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type GestureResponderEvent} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {Column, Row} from '@app/components/primitives/layout';
import {useMembership} from '@app/hooks/contexts';
import {useTheme} from '@app/theme/ThemeContext';
import {getAxisMaximum} from '../format';
import {AxisLabel, ChartLegend, clampIndex, getAdjustableProps} from './chartParts';
import {CHART_HEIGHT, useStyles} from './DailyChart.styles';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_RADIUS = 6;

/**
 * Starts at today, or at the busiest day of a past month. The whole plot selects a day by touch position, because a
 * bar of the 90-day period is too narrow to tap.
 */
export function DailyChart({days}: Pick<Analytics, 'days'>) {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {timeZone} = useMembership().organisation;
  const maxCount = Math.max(...days.map(day => day.count));
  const lastIndex = days.length - 1;
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const today = getCalendarDate(Date.now(), timeZone);
    const todayIndex = days.findIndex(({date}) => date === today);
    return todayIndex < 0 ? days.findIndex(({count}) => count === maxCount) : todayIndex;
  });

  const axisMaximum = getAxisMaximum(maxCount);
  const slotWidth = plotWidth / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const barRadius = Math.min(barWidth / 2, MAX_BAR_RADIUS);

  const formatDay = (index: number, pattern = 'd MMM') => format(parseISO(days[index]?.date ?? ''), pattern);
  const selectDay = (index: number) => setSelectedIndex(clampIndex(index, days));
  const selectTouchedDay = (event: GestureResponderEvent) =>
    selectDay(Math.floor(event.nativeEvent.locationX / slotWidth));
  const selectedText = t('analytics.dayCount', {
    day: formatDay(selectedIndex, 'EEE d MMM'),
    value: days[selectedIndex]?.count ?? 0,
  });

  return (
    <Column gap="xxs">
      <ChartLegend text={selectedText} />
      <Row gap="xs" align="flex-start">
        <Column justify="space-between" align="flex-end" style={styles.valueAxis} aria-hidden>
          {[axisMaximum, axisMaximum / 2, 0].map(value => (
            <AxisLabel key={value} text={value} />
          ))}
        </Column>
        <Column fill gap="xxs">
          <View
            {...getAdjustableProps(
              t('analytics.chart'),
              selectedText,
              step => selectDay(selectedIndex + step),
              selectTouchedDay,
            )}
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
            style={styles.plot}
          >
            {plotWidth > 0 && (
              <BarChart
                data={days.map(({count}, index) => ({
                  value: count,
                  frontColor: index === selectedIndex ? colors.accent : colors.chartBar,
                }))}
                width={plotWidth}
                height={CHART_HEIGHT}
                maxValue={axisMaximum}
                noOfSections={2}
                barWidth={barWidth}
                spacing={slotWidth - barWidth}
                initialSpacing={(slotWidth - barWidth) / 2}
                endSpacing={0}
                barBorderTopLeftRadius={barRadius}
                barBorderTopRightRadius={barRadius}
                hideAxesAndRules
                yAxisLabelWidth={0}
                yAxisThickness={0}
                yAxisExtraHeight={0}
                xAxisLabelsHeight={0}
                disablePress
                disableScroll
              />
            )}
          </View>
          <Row justify="space-between" aria-hidden>
            {[0, Math.floor(lastIndex / 2), lastIndex].map(index => (
              <AxisLabel key={index} text={formatDay(index)} />
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}
