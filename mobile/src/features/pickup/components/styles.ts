import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

export const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm},
  removedRow: {opacity: 0.5},
  rowNotice: {paddingBottom: space.sm},
  collector: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fullWidthCollector: {flexBasis: '100%'},
  // The padding gives back the thicker border's width, so that the text does not move.
  checkedCollector: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: space.sm - 1,
    paddingVertical: space.xs - 1,
  },
  badges: {gap: space.xs},
  footerButton: {flexGrow: 1, minWidth: '48%', paddingHorizontal: space.xs},
  countdown: {flexShrink: 0, fontVariant: ['tabular-nums']},
  preview: {height: 160, borderRadius: radius.thumbnail, backgroundColor: colors.muted},
  paper: {backgroundColor: colors.paper},
  signaturePage: {padding: space.page},
  signaturePad: {
    flex: 1,
    maxHeight: 320,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  signatureLine: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.inputBorder,
    pointerEvents: 'none',
  },
}));
