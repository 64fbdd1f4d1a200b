import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  viewer: {flex: 1, backgroundColor: colors.camera},
  frame: {flex: 1, overflow: 'hidden'},
  // A signature can be dark ink on a transparent ground.
  photo: {backgroundColor: colors.paper},
  hint: {padding: space.sm},
}));
