import {useWindowDimensions} from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** True on a small phone, and on any phone whose text is enlarged enough to need the same layout. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT;
}
