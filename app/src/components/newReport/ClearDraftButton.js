import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReportDraft} from '../../hooks/useReportDraft';
import {ConfirmDialog, IconButton} from '../base';

/** Discards the report draft after a confirmation. */
export function ClearDraftButton() {
  const {t} = useTranslation('newReport');
  const {discardDraft} = useReportDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    discardDraft();
  }

  return (
    <>
      <IconButton
        icon="rotate-ccw"
        size={20}
        label={t('clear.confirm')}
        isFilled
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
