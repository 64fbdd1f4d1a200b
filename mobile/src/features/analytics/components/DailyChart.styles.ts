import {createStylesHook} from '@app/theme/createStylesHook';
import {typeScale} from '@app/theme/tokens';

export const CHART_HEIGHT = 116;

export const useStyles = createStylesHook(({colors}) => ({
  // Half a line taller at each end, so that each label is centred on its value.
  valueAxis: {height: CHART_HEIGHT + typeScale.caption.lineHeight, marginTop: -typeScale.caption.lineHeight / 2},
  plot: {height: CHART_HEIGHT + 1, borderBottomWidth: 1, borderBottomColor: colors.border, pointerEvents: 'box-only'},
}));
