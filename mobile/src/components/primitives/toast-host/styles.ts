import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors, raisedShadow}) => ({
  card: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: raisedShadow,
  },
}));
