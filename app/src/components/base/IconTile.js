import {radii} from '@saaf/design-tokens';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {Icon} from './Icon';

const Tile = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.card}px;
  background-color: ${getColor('surfaceRaised')};
`;

/** An icon on a raised square, which leads a row. */
export function IconTile({name, color, size = 44}) {
  return (
    <Tile $size={size}>
      <Icon name={name} color={color} size={Math.round(size * 0.55)} />
    </Tile>
  );
}
