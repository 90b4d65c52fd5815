import {useDispatch, useSelector} from 'react-redux';
import {listFiles} from '../services/outbox/deliverItem';
import {
  draftChanged,
  draftCleared,
  selectReportDraft,
} from '../store/reportDraftSlice';
import {useDevice} from './useDevice';

/** Returns the persisted report `draft`, and the functions that change it. */
export function useReportDraft() {
  const dispatch = useDispatch();
  const {files} = useDevice();
  const draft = useSelector(selectReportDraft);

  function removeVoiceNote() {
    dispatch(draftChanged({voiceNote: null}));
    files.deleteFile(draft.voiceNote);
  }

  function discardDraft() {
    dispatch(draftCleared());
    listFiles(draft).forEach(file => files.deleteFile(file));
  }

  return {
    draft,
    changeDraft: changes => dispatch(draftChanged(changes)),
    removeVoiceNote,
    discardDraft,
  };
}
