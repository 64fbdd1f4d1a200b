import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

const CELL_PADDING = 6;

export const useStyles = createStylesHook(({tones}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    marginHorizontal: -CELL_PADDING,
    marginVertical: -space.xxs,
  },
  // A cell takes a row of its own when its content exceeds half the grid.
  cell: {
    flexGrow: 1,
    minWidth: '49.5%',
    maxWidth: '100%',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space.xxs,
    borderRadius: space.xs,
  },
  highlighted: {backgroundColor: tones.warning.fill},
}));
