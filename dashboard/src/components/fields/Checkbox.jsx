import {useId} from 'react';

import {FieldMessage} from './Field';
import styles from './fields.module.css';

/** A labelled checkbox whose `value` is a boolean. */
export function Checkbox({label, hint, error, value, onChange, name, ref}) {
  const messageId = useId();
  return (
    <div>
      <label className={styles.checkbox}>
        <input
          ref={ref}
          name={name}
          type="checkbox"
          aria-describedby={hint || error ? messageId : undefined}
          checked={Boolean(value)}
          onChange={event => onChange(event.target.checked)}
        />
        {label}
      </label>
      <FieldMessage id={messageId} hint={hint} error={error} />
    </div>
  );
}
