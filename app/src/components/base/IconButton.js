import {radii, sizes} from '@saaf/design-tokens';
import styled from 'styled-components/native';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const Container = styled(Touchable)`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.card}px;
  border-width: ${({$isFilled}) => ($isFilled ? 1 : 0)}px;
  border-color: ${({theme}) => theme.colors.surfaceBorder};
  background-color: ${({theme, $isFilled}) => ($isFilled ? theme.colors.surface : 'transparent')};
`;

/** A button that shows only an icon; screen readers read `label`. */
export function IconButton({
  icon,
  label,
  color,
  size,
  isFilled = false,
  children,
  ...touchableProps
}) {
  return (
    <Container aria-label={label} $isFilled={isFilled} {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
      {children}
    </Container>
  );
}
