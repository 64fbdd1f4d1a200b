import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {padding: 14, gap: space.xs},
  node: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
  },
  connector: {flex: 1, width: 2, backgroundColor: colors.accent},
  spaced: {paddingBottom: space.xs},
}));
