import type {Analytics} from '@postnook/domain/analytics/callables';
import {HOURS_PER_DAY, listActiveHours} from '@postnook/domain/analytics/hoursOfWeek';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type GestureResponderEvent} from 'react-native';
import {AppText} from '@app/components/primitives/app-text';
import {Card} from '@app/components/primitives/card';
import {Column, Row} from '@app/components/primitives/layout';
import {SegmentedControl} from '@app/components/primitives/segmented-control';
import {formatHour, formatWeekday} from '../format';
import {ROW_HEIGHT, useStyles} from './BusiestHoursCard.styles';
import {AxisLabel, ChartLegend, clampIndex, getAdjustableProps} from './chartParts';

const SERIES_NAMES = ['received', 'pickedUp'] as const;
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MAX_HOUR_LABEL_COUNT = 4;
/** Keeps an hour with one package apart from an empty one. */
const MIN_OPACITY = 0.18;

/** Starts at the busiest hour. The whole grid selects by touch position, because a cell is too small to tap. */
function HoursGrid({counts}: {counts: number[]}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const [chosenHourOfWeek, setChosenHourOfWeek] = useState<number>();

  const maxCount = Math.max(...counts);
  const busiestHourOfWeek = counts.indexOf(maxCount);
  const selectedHourOfWeek = chosenHourOfWeek ?? busiestHourOfWeek;
  const hours = listActiveHours(counts);
  const rows = DAY_INDEXES.map(dayIndex => hours.map(hour => dayIndex * HOURS_PER_DAY + hour));
  const cells = rows.flat();
  const hoursPerLabel = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT);

  const selectedText = t(
    selectedHourOfWeek === busiestHourOfWeek ? 'analytics.hourly.busiest' : 'analytics.hourly.count',
    {
      day: formatWeekday(Math.floor(selectedHourOfWeek / HOURS_PER_DAY)),
      start: formatHour(selectedHourOfWeek),
      end: formatHour(selectedHourOfWeek + 1),
      value: counts[selectedHourOfWeek] ?? 0,
    },
  );

  function selectAdjacentCell(step: number) {
    setChosenHourOfWeek(cells[clampIndex(cells.indexOf(selectedHourOfWeek) + step, cells)]);
  }

  function selectTouchedCell({nativeEvent: {locationX, locationY}}: GestureResponderEvent) {
    const row = rows[clampIndex(Math.floor(locationY / ROW_HEIGHT), rows)];
    setChosenHourOfWeek(row?.[clampIndex(Math.floor((locationX / gridWidth) * hours.length), hours)]);
  }

  function getFillStyle(hourOfWeek: number) {
    if (hourOfWeek === selectedHourOfWeek) return styles.selectedFill;
    const count = counts[hourOfWeek] ?? 0;
    return [styles.fill, {opacity: count === 0 ? 0 : MIN_OPACITY + ((1 - MIN_OPACITY) * count) / maxCount}];
  }

  return (
    <Column gap="xxs">
      <ChartLegend text={selectedText} />
      <Row gap="xs" align="flex-start">
        <Column aria-hidden>
          {DAY_INDEXES.map(dayIndex => (
            <Row key={dayIndex} style={styles.row}>
              <AxisLabel text={formatWeekday(dayIndex)} />
            </Row>
          ))}
        </Column>
        <Column fill gap="xxs">
          <View
            {...getAdjustableProps(t('analytics.hourly.chart'), selectedText, selectAdjacentCell, selectTouchedCell)}
            onLayout={event => setGridWidth(event.nativeEvent.layout.width)}
            style={styles.grid}
          >
            {rows.map((row, dayIndex) => (
              <Row key={dayIndex} align="stretch" style={styles.row}>
                {row.map(hourOfWeek => (
                  <View key={hourOfWeek} style={styles.cell}>
                    <View style={getFillStyle(hourOfWeek)} />
                  </View>
                ))}
              </Row>
            ))}
          </View>
          <Row aria-hidden>
            {hours
              .filter((_hour, index) => index % hoursPerLabel === 0 && index + hoursPerLabel <= hours.length)
              .map(hour => (
                <View key={hour} style={{width: `${(hoursPerLabel / hours.length) * 100}%`}}>
                  <AxisLabel text={formatHour(hour)} />
                </View>
              ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

/** Offers only the series that have a package, and renders nothing when neither has. */
export function BusiestHoursCard({analytics: {hours}}: {analytics: Analytics}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [chosenName, setChosenName] = useState<(typeof SERIES_NAMES)[number]>();
  const names = SERIES_NAMES.filter(name => hours[name].some(count => count > 0));
  const seriesName = names.find(name => name === chosenName) ?? names[0];
  if (!seriesName) return null;

  const options = names.map(value => ({value, label: t(`analytics.hourly.${value}`)}));
  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        {t('analytics.hourly.title')}
      </AppText>
      {options.length > 1 ? (
        <SegmentedControl options={options} value={seriesName} onChange={setChosenName} />
      ) : (
        <AppText variant="label" color="textSecondary">
          {t(`analytics.hourly.${seriesName}`)}
        </AppText>
      )}
      <HoursGrid key={seriesName} counts={hours[seriesName]} />
    </Card>
  );
}
