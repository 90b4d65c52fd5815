import {constraints} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {getDistanceMeters} from '../../utils/geo';
import {maxStartDistanceMeters} from '../../utils/tasks';
import {Button, Notice, TextField} from '../base';

/** The optional note that goes with the after-photo, and a warning if that was not taken at `task`. */
export function CompletionFields({task, actions}) {
  const {t} = useTranslation('tasks');
  const {formatDistance} = useFormat();
  const {fix, note = ''} = actions.completionDraft;
  const distanceMeters = fix && getDistanceMeters(fix, task.report);

  return (
    <>
      {distanceMeters > maxStartDistanceMeters && (
        <Notice
          tone="warning"
          icon="footprints"
          title={t('completion.farTitle', {
            distance: formatDistance(distanceMeters),
          })}
          message={t('completion.review')}
        />
      )}
      {!fix && !actions.isBusy && (
        <Notice
          tone="warning"
          icon="map-pin-off"
          title={t('completion.noFixTitle')}
          message={t('completion.review')}
        />
      )}
      <TextField
        label={t('completion.note')}
        value={note}
        maxLength={constraints.CompleteTaskInput.note.maxLength}
        multiline
        onChangeText={actions.changeNote}
      />
      <Button
        variant="text"
        icon="trash"
        label={t('completion.removePhoto')}
        disabled={actions.isBusy}
        onPress={actions.removeAfterPhoto}
      />
    </>
  );
}
