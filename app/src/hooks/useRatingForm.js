import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  ratingDraftChanged,
  ratingDraftCleared,
  selectRatingDraft,
} from '../store/ratingDraftsSlice';
import {useRuntime} from './useRuntime';

/**
 * The persisted draft of a rating, and its submission through the outbox. `submit` resolves to
 * `sent` or `waiting`; if the server refuses, it resolves to null and sets `error`.
 */
export function useRatingForm({facilityId, facilityName}) {
  const dispatch = useDispatch();
  const {outbox} = useRuntime();
  const storedDraft = useSelector(state =>
    selectRatingDraft(state, facilityId),
  );
  const [submittedDraft, setSubmittedDraft] = useState(null);
  const [error, setError] = useState(null);

  function changeDraft(changes) {
    dispatch(ratingDraftChanged({facilityId, ...changes}));
    setError(null);
  }

  async function submit() {
    const {stars, comment, photos} = storedDraft;
    const entry = {
      kind: 'rating',
      payload: {
        facilityId,
        facilityName,
        stars,
        comment: comment.trim() || undefined,
      },
      photos,
    };
    setSubmittedDraft(storedDraft);
    try {
      // The draft goes as soon as the outbox has it, so that a restart cannot send it twice.
      const {status} = await outbox.submit(entry, {
        onStored: () => dispatch(ratingDraftCleared(facilityId)),
      });
      return status;
    } catch (refusal) {
      changeDraft(storedDraft);
      setError(refusal);
      setSubmittedDraft(null);
      return null;
    }
  }

  return {
    draft: submittedDraft ?? storedDraft,
    changeDraft,
    submit,
    isSubmitting: submittedDraft !== null,
    error,
  };
}
