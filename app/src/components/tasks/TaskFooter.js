import {useTranslation} from 'react-i18next';
import {Button} from '../base';
import {BlockTaskButton} from './BlockTaskButton';

function getNextStep({availableActions}, actions) {
  if (availableActions.includes('accept')) {
    return {name: 'accept', icon: 'check', onPress: actions.acceptTask};
  }
  if (availableActions.includes('start')) {
    return {name: 'start', icon: 'camera', onPress: actions.startTask};
  }
  return actions.completionDraft
    ? {name: 'complete', icon: 'check', onPress: actions.completeTask}
    : {name: 'takeAfterPhoto', icon: 'camera', onPress: actions.takeAfterPhoto};
}

/** The next step of `task`, and Mark as blocked. `actions` is the result of `useTaskActions`. */
export function TaskFooter({task, actions}) {
  const {t} = useTranslation('tasks');
  const {name, icon, onPress} = getNextStep(task, actions);
  // With the after-photo taken, the room goes to the note and its keyboard.
  const canBlock =
    task.availableActions.includes('block') && name !== 'complete';

  return (
    <>
      <Button
        label={t(`steps.${name}`)}
        icon={icon}
        isLoading={actions.isBusy}
        onPress={onPress}
      />
      {canBlock && (
        <BlockTaskButton
          disabled={actions.isBusy}
          onBlock={actions.blockTask}
        />
      )}
    </>
  );
}
