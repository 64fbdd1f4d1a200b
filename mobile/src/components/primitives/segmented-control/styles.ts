import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xxs,
    borderRadius: radius.sheet,
    backgroundColor: colors.muted,
  },
  target: {flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingVertical: space.xxs},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xxs, borderRadius: radius.sheet},
  selected: {backgroundColor: colors.primary},
}));
