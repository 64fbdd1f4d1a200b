import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {gap: 6, paddingVertical: 10},
  selected: {borderColor: colors.primary},
  disabled: {opacity: 0.5},
  checkbox: {position: 'absolute', top: -6, left: -space.xxs, borderRadius: space.xs, backgroundColor: colors.card},
  source: {marginBottom: 2},
}));
