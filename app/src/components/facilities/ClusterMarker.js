import {radii, spacing} from '@saaf/design-tokens';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {Text} from '../base';

const Disc = styled.View`
  min-width: 40px;
  height: 40px;
  padding: 0 ${spacing.xs}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.pill}px;
  border-width: 2px;
  border-color: ${getColor('mapLand')};
  background-color: ${getColor('textPrimary')};
`;

/** The number of facilities that are too close together to draw apart. */
export function ClusterMarker({count}) {
  return (
    <Disc>
      <Text variant="label" color="textOnAccent" isFixedSize>
        {count}
      </Text>
    </Disc>
  );
}
