import {radii, spacing} from '@saaf/design-tokens';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Touchable} from './Touchable';

const toneColors = {
  default: {background: 'surface'},
  selected: {background: 'surfaceSelected', border: 'accent'},
  warning: {background: 'surfaceWarning'},
  danger: {background: 'surfaceDanger'},
  emergency: {background: 'danger'},
};

/**
 * A rounded surface; a button when it has `onPress`.
 * @param {{tone?: keyof typeof toneColors, padding?: keyof typeof spacing | 'none'}} props
 */
export function Card({
  tone = 'default',
  padding = 'lg',
  style,
  ...containerProps
}) {
  const {colors, isHighContrast} = useTheme();
  const {background, border = isHighContrast ? 'surfaceBorder' : background} =
    toneColors[tone];
  const Container = containerProps.onPress ? Touchable : View;
  const cardStyle = {
    ...(padding !== 'none' && {padding: spacing[padding]}),
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors[border],
    backgroundColor: colors[background],
  };

  return <Container style={[cardStyle, style]} {...containerProps} />;
}
