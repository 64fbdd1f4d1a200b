import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 10},
  selected: {borderColor: colors.primary},
  disabled: {opacity: 0.5},
  checkbox: {position: 'absolute', top: -6, left: -space.xxs, borderRadius: space.xs, backgroundColor: colors.card},
  line: {flexDirection: 'row', alignItems: 'baseline', gap: space.xxs},
  unit: {flexShrink: 0, maxWidth: '40%'},
  source: {marginBottom: 2},
}));
