import {useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';

const minRegularWidth = 340;

/** Returns whether the screen is narrow for its text size, so that rows should stack or drop labels. */
export function useIsCompact() {
  const {width, fontScale} = useWindowDimensions();
  const {textScale} = useTheme();

  return width / (fontScale * textScale) < minRegularWidth;
}
