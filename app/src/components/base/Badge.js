import {radii, spacing} from '@saaf/design-tokens';
import styled from 'styled-components/native';
import {getColor, toneColors} from '../../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const Pill = styled.View`
  max-width: 100%;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  gap: ${spacing.xs}px;
  padding: 3px ${spacing.sm}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('surfaceRaised')};
`;

/**
 * A status as icon, word and color together.
 * @param {{tone?: keyof typeof toneColors}} props
 */
export function Badge({label, icon, tone = 'neutral', style}) {
  const color = toneColors[tone];

  return (
    <Pill style={style}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Pill>
  );
}
