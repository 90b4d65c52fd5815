import {sizes} from '@saaf/design-tokens';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {icons} from '../icons';

/**
 * An icon of components/icons. Screen readers skip it unless it has a `label`.
 * `color` and `fill` are color token names.
 */
export function Icon({
  name,
  size = sizes.icon,
  color = 'textPrimary',
  fill,
  label,
}) {
  const {colors} = useTheme();
  const Drawing = icons[name];
  const accessibilityProps = label
    ? {accessible: true, role: 'img', 'aria-label': label}
    : {'aria-hidden': true};

  return (
    <View {...accessibilityProps}>
      <Drawing
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={2}
      />
    </View>
  );
}
