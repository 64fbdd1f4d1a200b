import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  content: {gap: space.xs, alignSelf: 'stretch', paddingTop: space.xs},
  withHeading: {paddingTop: 0},
  track: {height: 10, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.skeleton},
  fill: {height: '100%', minWidth: 10, borderRadius: radius.pill, backgroundColor: colors.accent},
}));
