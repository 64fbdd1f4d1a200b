import {createStylesHook} from '@app/theme/createStylesHook';
import {radius, space} from '@app/theme/tokens';

const CORNER_WIDTH = 3;

export const useStyles = createStylesHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.camera},
  viewfinder: {flex: 1},
  camera: {position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: space.lg,
  },
  // It covers the header's fading edge, where a strip of the picture would show.
  banner: {marginTop: -space.md},
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.xl,
    marginTop: space.xs,
    marginBottom: space.lg,
  },
  corner: {position: 'absolute', width: 44, height: 44, borderColor: colors.accent},
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radius.control,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderTopRightRadius: radius.control,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderBottomLeftRadius: radius.control,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderRightWidth: CORNER_WIDTH,
    borderBottomRightRadius: radius.control,
  },
  hint: {
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.cameraScrim,
  },
  panel: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingHorizontal: space.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.camera,
  },
}));
