import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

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
  notificationCount: {flexGrow: 1, flexShrink: 1},
  notificationButton: {borderRadius: radius.pill, paddingHorizontal: space.md},
  tile: {flexGrow: 1, flexBasis: 0, gap: 0, paddingHorizontal: space.xs},
  halfWidthTile: {flexBasis: '45%', paddingHorizontal: space.sm},
  action: {flexGrow: 1, minWidth: '45%'},
  quickAction: {flexGrow: 1, minWidth: '28%', paddingHorizontal: space.xs},
  total: {flexGrow: 1},
  today: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.md},
  trend: {height: TREND_HEIGHT, gap: 5},
  bar: {width: 10, minHeight: 6, borderRadius: 4, backgroundColor: colors.skeleton},
  todayBar: {backgroundColor: colors.accent},
}));
