import type {PhotoFraming} from '@postnook/domain/media/photoFraming';
import {maxBy} from 'es-toolkit';
import {locateAddresses} from './fields/parseLabel';
import {getBoundingStrip, getCoveringStrip, projectPoint} from './image/strip';
import type {LabelScan} from './labelScan';

const QUARTER_TURN = Math.PI / 2;
/** By the number of clockwise quarter turns of the text. */
const CORRECTING_ROTATIONS = [0, 270, 180, 90] as const;

/** Returns how to show the photo of `scan` upright and cropped to its addressee, or `undefined` when it has no text. */
export function framePhoto(scan: LabelScan): PhotoFraming | undefined {
  const {addresseeLines} = locateAddresses(scan);
  const lines =
    addresseeLines.length > 0 ? addresseeLines : scan.lines.filter(line => line.text && line.groupIndex === 0);
  const strips = lines.flatMap(line => line.strips);
  const longestStrip = maxBy(strips, strip => strip.length);
  if (!longestStrip) return undefined;

  const turnCount = Math.round(longestStrip.angle / QUARTER_TURN);
  const angle = turnCount * QUARTER_TURN;
  const photo = getCoveringStrip(scan.photoSize, angle);
  const text = getBoundingStrip(strips, angle);
  const offset = projectPoint({x: text.center.x - photo.center.x, y: text.center.y - photo.center.y}, angle);
  return {
    rotationDegrees: CORRECTING_ROTATIONS.at(turnCount % CORRECTING_ROTATIONS.length) ?? 0,
    aspectRatio: photo.length / photo.height,
    focus: {
      left: 0.5 + (offset.x - text.length / 2) / photo.length,
      top: 0.5 + (offset.y - text.height / 2) / photo.height,
      width: text.length / photo.length,
      height: text.height / photo.height,
    },
  };
}
