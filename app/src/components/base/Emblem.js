import styled from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {toneColors} from '../../styles/theme';
import {Icon} from './Icon';

const toneSurfaces = {
  accent: 'surfaceSelected',
  warning: 'surfaceWarning',
  danger: 'surfaceDanger',
};

const Disc = styled.View`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-self: center;
  align-items: center;
  justify-content: center;
  border-radius: ${({$size}) => $size / 2}px;
  border-width: 1px;
  border-color: ${({theme, $tone}) => theme.colors[toneColors[$tone]]};
  background-color: ${({theme, $tone}) => theme.colors[toneSurfaces[$tone] ?? 'surfaceRaised']};
`;

/** A large icon on a tinted disc, which heads an empty state or a result. */
export function Emblem({icon, tone = 'accent'}) {
  const size = useIsCompact() ? 56 : 88;

  return (
    <Disc $tone={tone} $size={size}>
      <Icon name={icon} size={size / 2} color={toneColors[tone]} />
    </Disc>
  );
}
