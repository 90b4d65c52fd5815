import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../hooks/useRuntime';
import {Button, ButtonPair, ConfirmDialog} from '../base';
import {RecoveryButton} from './RecoveryButton';

/** The subject of the item is gone, so neither an edit nor another attempt can help. */
const unrecoverableCodes = ['facility_removed', 'task_cancelled'];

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

  const discardButton = (
    <Button
      variant="secondary"
      icon="trash"
      label={t('discard')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      {unrecoverableCodes.includes(item.error.code) ? (
        discardButton
      ) : (
        <ButtonPair
          secondary={discardButton}
          primary={<RecoveryButton item={item} />}
        />
      )}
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
