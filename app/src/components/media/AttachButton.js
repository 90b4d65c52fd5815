import {radii, spacing} from '@saaf/design-tokens';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../styles/theme';
import {Icon, Text, Touchable} from '../base';

// A longer label wraps, so that three tiles share one line on a narrow phone.
const maxLabelWidth = 96;

const Tile = styled(Touchable)`
  flex-grow: 1;
  min-width: 68px;
  min-height: 76px;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.xs}px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-style: dashed;
  border-color: ${getColor('controlBorder')};
`;

/** A dashed tile that adds a photo or a voice note to a form. */
export function AttachButton({icon, label, ...touchableProps}) {
  const {fontScale} = useWindowDimensions();

  return (
    <Tile aria-label={label} {...touchableProps}>
      <Icon name={icon} />
      <Text
        variant="captionStrong"
        align="center"
        style={{maxWidth: maxLabelWidth * fontScale}}>
        {label}
      </Text>
    </Tile>
  );
}
