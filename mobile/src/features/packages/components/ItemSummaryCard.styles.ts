import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const PHOTO_HEIGHT = 160;

export const useStyles = createStylesHook(() => ({
  card: {padding: 0, gap: 0},
  photo: {
    height: PHOTO_HEIGHT,
    borderRadius: 0,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  body: {padding: 14},
  pills: {marginTop: space.xxs},
  halfField: {flexGrow: 1, minWidth: '45%'},
  fullField: {width: '100%'},
}));
