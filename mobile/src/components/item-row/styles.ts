import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {gap: 6, paddingVertical: 10},
  main: {flexDirection: 'row', alignItems: 'center', gap: 10},
  selected: {borderColor: colors.primary},
  disabled: {opacity: 0.5},
  checkbox: {position: 'absolute', top: -6, left: -space.xxs, borderRadius: space.xs, backgroundColor: colors.card},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xxs},
  source: {marginBottom: 2},
}));
