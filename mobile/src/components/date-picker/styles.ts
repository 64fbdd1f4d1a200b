import type {CalendarTheme} from '@marceloterreiro/flash-calendar';
import {createStylesHook} from '@app/theme/createStylesHook';
import type {Theme} from '@app/theme/themes';
import {fontFamily, typeScale} from '@app/theme/tokens';

export const useStyles = createStylesHook(() => ({
  previous: {position: 'absolute', top: 0, left: 0},
  next: {position: 'absolute', top: 0, right: 0},
}));

export function getCalendarTheme({colors, tones}: Theme): CalendarTheme {
  const boldText = {...typeScale.body, fontFamily: fontFamily.bold, fontWeight: 'normal'} as const;
  return {
    rowMonth: {content: {...boldText, color: colors.text}},
    itemWeekName: {content: {...typeScale.caption, fontFamily: fontFamily.medium, color: colors.textSecondary}},
    itemDay: {
      base: () => ({content: {...typeScale.body, fontFamily: fontFamily.medium}}),
      idle: ({isPressed}) => ({
        container: {backgroundColor: isPressed ? colors.muted : colors.card},
        content: {color: colors.text},
      }),
      today: ({isPressed}) => ({
        container: {backgroundColor: isPressed ? colors.muted : colors.card, borderColor: colors.inputBorder},
        content: {...boldText, color: colors.text},
      }),
      disabled: () => ({content: {color: colors.inputBorder}}),
      active: ({isStartOfRange, isEndOfRange}) =>
        isStartOfRange || isEndOfRange
          ? {container: {backgroundColor: colors.primary}, content: {...boldText, color: colors.onPrimary}}
          : {container: {backgroundColor: tones.accent.fill}, content: {color: colors.text}},
    },
  };
}
