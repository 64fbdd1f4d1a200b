import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

const CELL_PADDING = 6;

export const useStyles = createStylesHook(({tones}) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
    marginHorizontal: -CELL_PADDING,
    marginVertical: -space.xxs,
  },
  cell: {width: '49.5%', paddingHorizontal: CELL_PADDING, paddingVertical: space.xxs, borderRadius: space.xs},
  highlighted: {backgroundColor: tones.warning.fill},
}));
