import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, G, Path, Pattern, Rect} from 'react-native-svg';

const TILE_WIDTH = 210;
const TILE_HEIGHT = 116;

/** Outline drawings on a 24-point grid: a parcel, an envelope, a paper plane, a barcode, a van and a stamp. */
const DOODLES = [
  {x: 10, y: 14, angle: -12, path: 'M12 2l9 5v10l-9 5-9-5V7zM3 7l9 5 9-5M12 12v10M7.5 4.5l9 5'},
  {x: 84, y: 16, angle: 10, path: 'M2 5h20v14H2zM2 6l10 7 10-7'},
  {x: 150, y: 10, angle: -6, path: 'M22 2L2 10l8 4 4 8zM22 2L10 14'},
  {x: 48, y: 70, angle: 8, path: 'M2 7V3h4M18 3h4v4M22 17v4h-4M6 21H2v-4M7 7v10M11 7v10M14 7v10M17 7v10'},
  {x: 112, y: 74, angle: -8, path: 'M1 5h13v12H1zM14 9h5l4 4v4h-9M4 17a2 2 0 004 0M16 17a2 2 0 004 0'},
  {x: 180, y: 66, angle: 14, path: 'M4 3h16v18H4zM8 7h8v7H8zM8 17h8'},
];

/** Fills its parent with a faint tile of mail icons. */
export function DoodlePattern({color, opacity}: {color: string; opacity: number}) {
  const patternId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {opacity, pointerEvents: 'none'}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={TILE_WIDTH} height={TILE_HEIGHT} patternUnits="userSpaceOnUse">
            <G fill="none" stroke={color} strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round">
              {DOODLES.map(({x, y, angle, path}) => (
                <Path key={path} d={path} transform={`translate(${x} ${y}) rotate(${angle})`} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
