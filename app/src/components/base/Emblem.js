import styled from 'styled-components/native';
import {toneColors} from '../../styles/theme';
import {Icon} from './Icon';

const toneSurfaces = {
  accent: 'surfaceSelected',
  warning: 'surfaceWarning',
  danger: 'surfaceDanger',
};

const Disc = styled.View`
  width: 88px;
  height: 88px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: 44px;
  border-width: 1px;
  border-color: ${({theme, $tone}) => theme.colors[toneColors[$tone]]};
  background-color: ${({theme, $tone}) => theme.colors[toneSurfaces[$tone] ?? 'surfaceRaised']};
`;

/** A large icon on a tinted disc, which heads an empty state or a result. */
export function Emblem({icon, tone = 'accent'}) {
  return (
    <Disc $tone={tone}>
      <Icon name={icon} size={40} color={toneColors[tone]} />
    </Disc>
  );
}
