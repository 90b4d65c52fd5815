import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useReportDraft} from '../../hooks/useReportDraft';
import {useRuntime} from '../../hooks/useRuntime';
import {createDraftFromItem, hasContent} from '../../utils/reportDraft';
import {Button, ButtonPair, ConfirmDialog} from '../base';

function EditReportButton({item}) {
  const {t} = useTranslation('outbox');
  const {outbox, persistor} = useRuntime();
  const navigation = useNavigation();
  const {draft, changeDraft, discardDraft} = useReportDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  async function moveToDraft() {
    setIsConfirming(false);
    discardDraft();
    changeDraft(createDraftFromItem(item, Date.now()));
    navigation.navigate('Tabs', {screen: 'ReportTab'}, {pop: true});
    // The draft must be durable before the outbox lets go of the report.
    await persistor.flush();
    await outbox.release(item.id);
  }

  return (
    <>
      <Button
        icon="pencil"
        label={t('edit')}
        onPress={hasContent(draft) ? () => setIsConfirming(true) : moveToDraft}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('replaceDraft.title')}
        message={t('replaceDraft.message')}
        confirmLabel={t('replaceDraft.confirm')}
        onConfirm={moveToDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function RecoveryButton({item}) {
  const {t} = useTranslation('outbox');
  const {outbox} = useRuntime();

  if (item.kind === 'report') {
    return <EditReportButton item={item} />;
  }
  return (
    <Button
      icon="refresh-cw"
      label={t('actions.retry')}
      onPress={() => outbox.retry(item.id)}
    />
  );
}

/** Discard, and Edit or Try again, for an outbox `item` that the server refused. */
export function RefusedItemActions({item, onDiscard}) {
  const {t} = useTranslation('outbox');
  const {outbox} = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardItem() {
    setIsConfirming(false);
    onDiscard?.();
    return outbox.discard(item.id);
  }

  return (
    <>
      <ButtonPair
        secondary={
          <Button
            variant="secondary"
            icon="trash"
            label={t('discard')}
            onPress={() => setIsConfirming(true)}
          />
        }
        primary={<RecoveryButton item={item} />}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('discardDialog.title')}
        message={t('discardDialog.message')}
        confirmLabel={t('discardDialog.confirm')}
        onConfirm={discardItem}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
