import Svg, {Path} from 'react-native-svg';

/** Returns an icon component on Lucide's 24 by 24 grid, with the same props as Lucide's. */
function createIcon(pathData) {
  return function DrawnIcon({size, color, strokeWidth}) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path
          d={pathData}
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const GarbagePile = createIcon(
  'M8 7 6.5 3h6L11 7z M8 7c-3 2.5-5.5 6-5.5 9.5C2.5 19.5 4.5 21 7 21h5c2.5 0 4.5-1.5 4.5-4.5C16.5 13 14 9.5 11 7 M16 11.5c3 .5 5.5 3.5 5.5 6.5 0 2-1.3 3-3.5 3',
);

export const Urinal = createIcon(
  'M12 2v3 M9.5 2h5 M7 5h10a1 1 0 0 1 1 1v7a6 6 0 0 1-12 0V6a1 1 0 0 1 1-1z M9.5 12.5a2.5 2.5 0 0 0 5 0 M12 19v3',
);

export const Ramp = createIcon('M2 20h20V10z M5 12l9-5 M10.5 5.5 14 7l-1 3.5');

export const Braille = createIcon(
  [
    [8, 5],
    [8, 12],
    [16, 12],
    [8, 19],
    [16, 5],
  ]
    .map(([x, y]) => `M${x - 1} ${y}a1 1 0 1 0 2 0a1 1 0 1 0-2 0`)
    .join(' '),
);
