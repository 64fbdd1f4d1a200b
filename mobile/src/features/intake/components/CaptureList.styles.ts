import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const THUMBNAIL_SIZE = 56;
const TRAY_HEIGHT = 82;

export const useStyles = createStylesHook(() => ({
  tray: {minHeight: TRAY_HEIGHT, marginBottom: -space.xxs},
  list: {marginHorizontal: -space.page},
  listContent: {gap: space.xs, paddingHorizontal: space.page},
  shot: {width: THUMBNAIL_SIZE, alignItems: 'center', gap: 2, paddingTop: 6},
  badge: {
    position: 'absolute',
    top: 0,
    right: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  spinner: {transform: [{scale: 0.7}]},
}));
