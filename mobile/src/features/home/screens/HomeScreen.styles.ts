import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
  // Pulling down on iOS uncovers the area above the header.
  overscrollBackground: {position: 'absolute', width: '100%', height: '50%', backgroundColor: colors.headerTop},
  scrollContent: {flexGrow: 1, backgroundColor: colors.page},
  content: {paddingTop: space.md},
  // The header scrolls away, and the light status bar needs a dark ground without it.
  statusBarCover: {backgroundColor: colors.headerTop},
}));
