import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const CARD_THUMBNAIL_SIZE = 64;

export const useStyles = createStylesHook(({colors}) => ({
  attention: {borderColor: colors.attentionBorder},
  fields: {gap: space.sm},
  pills: {marginTop: space.xxs},
  choices: {marginTop: -space.xs, marginBottom: -space.xs},
}));
