import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

const TRACK_HEIGHT = 10;

export const useStyles = createStylesHook(({colors}) => ({
  card: {gap: space.xs},
  name: {maxWidth: '45%'},
  track: {flex: 1, borderRadius: radius.pill, backgroundColor: colors.muted},
  bar: {height: TRACK_HEIGHT, minWidth: TRACK_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.accent},
}));
