import {radii, sizes} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {getColor} from '../../styles/theme';
import {Icon, Text, Touchable} from '../base';

const views = ['map', 'list'];

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.pill}px;
  background-color: ${getColor('surface')};
`;

const Segment = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 0 14px;
  border-radius: ${radii.pill}px;
  border-width: 1px;
  border-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.accent : 'transparent')};
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.surfaceSelected : 'transparent')};
`;

/** Switches `view` between "map" and "list". */
export function ViewSwitch({view, onChange}) {
  const {t} = useTranslation('facilities');
  const isCompact = useIsCompact();

  return (
    <Track role="radiogroup" aria-label={t('views.label')}>
      {views.map(name => {
        const color = name === view ? 'textAccent' : 'textPrimary';
        return (
          <Segment
            key={name}
            role="radio"
            aria-label={t(`views.${name}`)}
            aria-checked={name === view}
            $isSelected={name === view}
            onPress={() => onChange(name)}>
            <Icon name={name} size={18} color={color} />
            {!isCompact && (
              <Text variant="label" color={color}>
                {t(`views.${name}`)}
              </Text>
            )}
          </Segment>
        );
      })}
    </Track>
  );
}
