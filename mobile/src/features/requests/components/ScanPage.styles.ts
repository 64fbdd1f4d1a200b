import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

const PAGE_ASPECT_RATIO = 3 / 4;
const TRAY_PAGE_WIDTH = 48;

export const useStyles = createStylesHook(({colors}) => ({
  card: {padding: space.sm},
  cardPage: {width: 72, aspectRatio: PAGE_ASPECT_RATIO, borderRadius: radius.thumbnail, backgroundColor: colors.muted},
  title: {paddingLeft: space.sm},
  tray: {minHeight: TRAY_PAGE_WIDTH / PAGE_ASPECT_RATIO},
  trayList: {marginHorizontal: -space.page},
  trayContent: {gap: space.xs, paddingHorizontal: space.page},
  trayPage: {width: TRAY_PAGE_WIDTH, aspectRatio: PAGE_ASPECT_RATIO, borderRadius: space.xs},
}));
