import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {useToast} from '../components/base';
import {
  draftChanged,
  draftCleared,
  selectReportDraft,
} from '../store/reportDraftSlice';
import {createReportEntry} from '../utils/reportDraft';
import {useDevice} from './useDevice';
import {useRuntime} from './useRuntime';

/**
 * Moves a complete draft into the outbox, then opens its report. If the report
 * is refused at once or cannot be stored, the draft returns and `error` says why,
 * until the draft is edited.
 */
export function useSendReport() {
  const {t} = useTranslation('newReport');
  const {showToast} = useToast();
  const {haptics} = useDevice();
  const {outbox} = useRuntime();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isSending, setIsSending] = useState(false);
  const currentDraft = useSelector(selectReportDraft);
  const [failure, setFailure] = useState(null);

  function openReport({status, itemId, result}) {
    haptics.vibrate('success');
    if (status === 'sent') {
      showToast(t('sent'));
      navigation.navigate('ReportDetail', {reportId: result.id});
    } else {
      navigation.navigate('ReportDetail', {itemId});
    }
  }

  async function sendReport(draft, address) {
    setFailure(null);
    setIsSending(true);
    try {
      const onStored = () => dispatch(draftCleared());
      openReport(
        await outbox.submit(createReportEntry(draft, address), {onStored}),
      );
    } catch (error) {
      haptics.vibrate('warning');
      dispatch(draftChanged(draft));
      setFailure({error, draft});
    }
    setIsSending(false);
  }

  const isUnchangedSinceFailure = shallowEqual(failure?.draft, currentDraft);
  return {
    sendReport,
    isSending,
    error: isUnchangedSinceFailure ? failure.error : null,
  };
}
