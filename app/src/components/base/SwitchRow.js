import {radii} from '@saaf/design-tokens';
import styled from 'styled-components/native';
import {ListRow} from './ListRow';

const Track = styled.View`
  width: 50px;
  padding: 3px;
  align-items: ${({$isOn}) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: ${radii.pill}px;
  border-width: 1px;
  border-color: ${({theme, $isOn}) => theme.colors[$isOn ? 'accent' : 'controlBorder']};
  background-color: ${({theme, $isOn}) => theme.colors[$isOn ? 'accent' : 'surfaceRaised']};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: ${radii.pill}px;
  background-color: ${({theme, $isOn}) => theme.colors[$isOn ? 'textOnAccent' : 'textPrimary']};
`;

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({value, onValueChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb $isOn={value} />
        </Track>
      }
      {...rowProps}
    />
  );
}
