import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 350;

/** True on a small phone, and on any phone whose text is enlarged enough to need the same layout. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
