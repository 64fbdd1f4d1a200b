import {z} from 'zod';

/** The space around the focus, as a multiple of its size. */
const FOCUS_SCALE = 1.25;
/** A narrower crop would show too few of the photo's pixels. */
const MIN_CROP_WIDTH = 0.35;

/** In fractions of the upright photo's width and height. */
const boxSchema = z.object({left: z.number(), top: z.number(), width: z.number(), height: z.number()});

/** How to show a label's photo. The stored photo itself is never changed. */
export const photoFramingSchema = z.object({
  /** The clockwise rotation that makes the text upright, after the EXIF orientation. */
  rotationDegrees: z.literal([0, 90, 180, 270]),
  /** The upright photo's width divided by its height. */
  aspectRatio: z.number().positive(),
  /** The addressee's lines, or all of the text when there is no addressee. */
  focus: boxSchema,
});

export type Box = z.infer<typeof boxSchema>;
export type PhotoFraming = z.infer<typeof photoFramingSchema>;

/** Centres the crop on the focus along one axis. A focus that does not fit keeps its start, where the name is. */
function getCropStart(focusStart: number, focusSize: number, cropSize: number): number {
  const start = focusStart - Math.max(0, cropSize - focusSize) / 2;
  return Math.max(0, Math.min(start, 1 - cropSize));
}

/** Returns the part of the upright photo that shows the focus in a frame whose width is `frameAspectRatio` heights. */
export function getCropBox({aspectRatio, focus}: PhotoFraming, frameAspectRatio: number): Box {
  const widthPerHeight = frameAspectRatio / aspectRatio;
  const focusWidth = FOCUS_SCALE * Math.max(focus.width, focus.height * widthPerHeight);
  const width = Math.min(Math.max(focusWidth, MIN_CROP_WIDTH), 1, widthPerHeight);
  const height = width / widthPerHeight;
  return {
    left: getCropStart(focus.left, focus.width, width),
    top: getCropStart(focus.top, focus.height, height),
    width,
    height,
  };
}
