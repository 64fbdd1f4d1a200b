import {createStylesHook} from '@app/theme/createStylesHook';
import {space} from '@app/theme/tokens';

export const CARD_THUMBNAIL_SIZE = 52;

export const useStyles = createStylesHook(({colors}) => ({
  attention: {borderColor: colors.attentionBorder},
  card: {paddingVertical: 10, gap: space.xs},
  pills: {marginTop: 2},
  heading: {gap: 10},
  nameSuffix: {alignSelf: 'center'},
  choices: {marginTop: -space.xs, marginBottom: -space.xs},
}));
