import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Card, Column, Icon, Row, Text} from '../base';

const discSize = 36;

const stateColors = {
  done: {surface: 'surfaceSelected', icon: 'textAccent', label: 'textAccent'},
  current: {surface: 'accent', icon: 'textOnAccent', label: 'textPrimary'},
  pending: {
    surface: 'surfaceRaised',
    icon: 'textSecondary',
    label: 'textSecondary',
  },
};

const Disc = styled.View`
  width: ${discSize}px;
  height: ${discSize}px;
  align-items: center;
  justify-content: center;
  border-radius: ${discSize / 2}px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;

const Connector = styled.View`
  flex: 1;
  height: 2px;
  margin-top: ${discSize / 2 - 1}px;
  background-color: ${({theme, $isDone}) => theme.colors[$isDone ? 'accent' : 'controlBorder']};
`;

function Step({icon, label, state}) {
  const colors = stateColors[state];

  return (
    <Column gap="xs" align="center">
      <Disc $color={colors.surface}>
        <Icon
          name={state === 'done' ? 'check' : icon}
          size={20}
          color={colors.icon}
        />
      </Disc>
      <Text
        variant="captionStrong"
        color={colors.label}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Column>
  );
}

function getStepState(isReached, isDone) {
  if (isDone) {
    return 'done';
  }
  return isReached ? 'current' : 'pending';
}

/**
 * The steps of a task as pictures, for workers who read little. Screen readers skip it, since
 * the main button names the next step.
 */
export function TaskSteps({status, hasAfterPhoto}) {
  const {t} = useTranslation('tasks');
  const hasBeforePhoto = status === 'started';

  return (
    <Card padding="md" aria-hidden>
      <Row align="flex-start">
        <Step
          icon="camera"
          label={t('media:before')}
          state={getStepState(status !== 'open', hasBeforePhoto)}
        />
        <Connector $isDone={hasBeforePhoto} />
        <Step
          icon="camera"
          label={t('media:after')}
          state={getStepState(hasBeforePhoto, hasAfterPhoto)}
        />
        <Connector $isDone={hasAfterPhoto} />
        <Step
          icon="flag"
          label={t('statuses.done')}
          state={getStepState(hasAfterPhoto, false)}
        />
      </Row>
    </Card>
  );
}
