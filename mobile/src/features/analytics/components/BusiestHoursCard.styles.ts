import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const ROW_HEIGHT = 24;
const CELL_INSET = 1;
const CELL_RADIUS = 5;

export const useStyles = createStylesHook(({colors}) => ({
  card: {gap: space.xs},
  grid: {pointerEvents: 'box-only'},
  row: {height: ROW_HEIGHT},
  cell: {flex: 1, margin: CELL_INSET, borderRadius: CELL_RADIUS, overflow: 'hidden', backgroundColor: colors.muted},
  fill: {flex: 1, backgroundColor: colors.chartHeat},
  selectedFill: {flex: 1, backgroundColor: colors.accent},
}));
