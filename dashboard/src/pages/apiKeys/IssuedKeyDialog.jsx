import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {CopyField} from '../../components/fields/CopyField';
import {Notice} from '../../components/Notice';

/** Shows a new key. The server keeps only its hash, so this is the one time. */
export function IssuedKeyDialog({issuedKey: {name, key}, onClose}) {
  const {t} = useTranslation('apiKeys');
  return (
    <Dialog
      title={t('issued.title', {name})}
      onClose={onClose}
      footer={
        <Button variant="primary" onClick={onClose}>
          {t('done')}
        </Button>
      }>
      <Notice tone="warning">{t('issued.warning')}</Notice>
      <CopyField label={t('issued.key')} value={key} />
    </Dialog>
  );
}
