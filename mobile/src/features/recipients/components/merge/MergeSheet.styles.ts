import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  record: {padding: space.sm, borderRadius: radius.card, borderWidth: 2, borderColor: colors.border},
  keptRecord: {borderColor: colors.primary},
}));
