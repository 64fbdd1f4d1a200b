import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

/** For buttons that share a wrapping row, so that large text moves one to the next line instead of clipping it. */
export const useStyles = createStylesHook(() => ({
  button: {flexGrow: 1, paddingHorizontal: space.xs},
  /** Wraps four buttons as two rows of two. */
  halfRowButton: {minWidth: '40%'},
}));
