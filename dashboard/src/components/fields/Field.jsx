import {CircleAlert} from 'lucide-react';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';

import {MutedText} from '../Layout';
import styles from './fields.module.css';

/**
 * The label, hint and error around a control. `children` receives the
 * attributes that connect the control to them.
 *
 * Every field component takes `label`, `hint`, `error` (a message),
 * `isOptional`, `value` and `onChange(value)`.
 */
export function Field({label, hint, error, isOptional = false, children}) {
  const {t} = useTranslation();
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={styles.field}>
      <div className={styles.labelRow}>
        <label htmlFor={id}>{label}</label>
        {isOptional && <MutedText isSmall>{t('optional')}</MutedText>}
      </div>
      {children({
        id,
        'aria-invalid': error ? true : undefined,
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}

/** The `error` of a field, or else its `hint`. */
export function FieldMessage({id, hint, error}) {
  if (error) {
    return (
      <p id={id} role="alert" className={styles.error}>
        <CircleAlert size={14} />
        {error}
      </p>
    );
  }
  return (
    hint && (
      <MutedText as="p" id={id} isSmall>
        {hint}
      </MutedText>
    )
  );
}
