import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  completionDraftChanged,
  completionDraftCleared,
  selectCompletionDraft,
} from '../store/completionDraftsSlice';
import {getDistanceMeters} from '../utils/geo';
import {createTaskEntry, maxStartDistanceMeters} from '../utils/tasks';
import {useDevice} from './useDevice';
import {useEnqueue} from './useEnqueue';
import {useFixRequest} from './useFixRequest';
import {usePhotoCapture} from './usePhotoCapture';

/** A block needs no fix, so it waits only briefly for one. */
const optionalFixOptions = {timeoutMs: 3000, maxAgeMs: 60_000};

/**
 * The worker's actions on `task`. All go through the outbox, and so work offline.
 * `blockedDistanceMeters` is set when Start was refused for its distance.
 */
export function useTaskActions(task) {
  const {t} = useTranslation('tasks');
  const {files, haptics, location} = useDevice();
  const dispatch = useDispatch();
  const enqueue = useEnqueue();
  const {requestFix, failure: fixFailure} = useFixRequest();
  const {takePhoto, isCameraDenied} = usePhotoCapture();
  const completionDraft = useSelector(state =>
    selectCompletionDraft(state, task.id),
  );
  const [isBusy, setIsBusy] = useState(false);
  const [blockedDistanceMeters, setBlockedDistanceMeters] = useState(null);
  const {category} = task.report;

  const enqueueUpdate = update =>
    enqueue(createTaskEntry(task, update), t(`confirmations.${update.action}`));
  const changeCompletionDraft = changes =>
    dispatch(completionDraftChanged({taskId: task.id, ...changes}));

  /** Resolves to a fix within 100 m of the task, or to `null`. */
  async function requestFixAtTask() {
    setBlockedDistanceMeters(null);
    const fix = await requestFix();
    const distanceMeters = fix && getDistanceMeters(fix, task.report);
    if (distanceMeters > maxStartDistanceMeters) {
      haptics.vibrate('warning');
      setBlockedDistanceMeters(distanceMeters);
      return null;
    }
    return fix;
  }

  async function startTask() {
    // The first check spares the worker a photo that would be refused.
    const photo =
      (await requestFixAtTask()) &&
      (await takePhoto({category, stage: 'before'}));
    if (!photo) {
      return;
    }
    const fix = await requestFixAtTask();
    if (!fix || !(await enqueueUpdate({action: 'start', photo, fix}))) {
      await files.deleteFile(photo);
    }
  }

  async function takeAfterPhoto() {
    const photo = await takePhoto({category, stage: 'after'});
    if (!photo) {
      return;
    }
    changeCompletionDraft({photo, fix: null});
    changeCompletionDraft({fix: await requestFix()});
  }

  async function completeTask() {
    if (await enqueueUpdate({action: 'complete', ...completionDraft})) {
      dispatch(completionDraftCleared(task.id));
    }
  }

  function removeAfterPhoto() {
    dispatch(completionDraftCleared(task.id));
    files.deleteFile(completionDraft.photo);
  }

  async function blockTask({reason, note}) {
    const fix = await location.getFix(optionalFixOptions).catch(() => null);
    await enqueueUpdate({action: 'block', reason, note, fix});
  }

  const markBusyDuring = action => async argument => {
    setIsBusy(true);
    try {
      await action(argument);
    } finally {
      setIsBusy(false);
    }
  };

  return {
    isBusy,
    isCameraDenied,
    fixFailure,
    blockedDistanceMeters,
    completionDraft,
    changeNote: note => changeCompletionDraft({note}),
    removeAfterPhoto,
    acceptTask: markBusyDuring(() => enqueueUpdate({action: 'accept'})),
    startTask: markBusyDuring(startTask),
    takeAfterPhoto: markBusyDuring(takeAfterPhoto),
    completeTask: markBusyDuring(completeTask),
    blockTask: markBusyDuring(blockTask),
  };
}
