import {createStylesHook} from '@app/theme/createStylesHook';
import {MIN_TOUCH_SIZE, radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.sm,
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  numberTile: {
    minWidth: 84,
    alignItems: 'center',
    paddingTop: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.accent,
  },
  number: {fontSize: 40, lineHeight: 54, marginTop: -space.xs},
  adviceIcon: {marginTop: 3},
  // The negative margin keeps the touch target from making the card taller.
  adviceButton: {minHeight: MIN_TOUCH_SIZE, marginVertical: -space.sm, justifyContent: 'center'},
  shelfAdvice: {columnGap: space.xs},
}));
