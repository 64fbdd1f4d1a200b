import {createStylesHook} from '@app/theme/createStylesHook';
import {CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const TREND_HEIGHT = 44;

export const useStyles = createStylesHook(({colors}) => ({
  header: {paddingHorizontal: space.page, paddingTop: space.xs, paddingBottom: space.page},
  notificationCard: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  notificationCount: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE},
  notificationButton: {borderRadius: radius.pill, paddingHorizontal: space.md},
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  tile: {flexGrow: 1, gap: space.xxs, paddingHorizontal: 10},
  action: {flexGrow: 1, paddingHorizontal: 6, gap: 6},
  total: {flexGrow: 1},
  today: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.md},
  trend: {height: TREND_HEIGHT, gap: 5},
  bar: {width: 10, minHeight: 6, borderRadius: 4, backgroundColor: colors.skeleton},
  todayBar: {backgroundColor: colors.accent},
}));
