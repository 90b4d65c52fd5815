import {Check, Copy} from 'lucide-react';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import styles from './CopyField.module.css';
import {Field} from './Field';
import fieldStyles from './fields.module.css';

/** A read-only value, such as a link or a key, with a Copy button. */
export function CopyField({label, hint, value}) {
  const {t} = useTranslation('copyField');
  const inputRef = useRef(null);
  const [outcome, setOutcome] = useState(null);

  async function copyValue() {
    try {
      await navigator.clipboard.writeText(value);
      setOutcome('copied');
    } catch {
      // Browsers withhold the clipboard from pages on plain HTTP.
      inputRef.current.select();
      setOutcome('failed');
    }
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={outcome === 'failed' ? t('failed') : undefined}>
      {controlProps => (
        <div className={styles.row}>
          <input
            ref={inputRef}
            readOnly
            className={fieldStyles.control}
            value={value}
            onFocus={event => event.target.select()}
            {...controlProps}
          />
          <Button
            aria-live="polite"
            icon={outcome === 'copied' ? Check : Copy}
            onClick={copyValue}>
            {t(outcome === 'copied' ? 'done' : 'action')}
          </Button>
        </div>
      )}
    </Field>
  );
}
