import {useState} from 'react';

import styles from './fields.module.css';

const minDate = '2000-01-01';
const maxDate = '2999-12-31';

/** A compact date filter that calls `onChange` only with a complete date. */
export function DateInput({label, value, onChange}) {
  // Typing a year passes through dates such as 0002-01-11.
  const [draft, setDraft] = useState(null);

  const handleChange = ({target}) => {
    setDraft(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  };

  return (
    <input
      type="date"
      required
      aria-label={label}
      min={minDate}
      max={maxDate}
      className={styles.control}
      value={draft ?? value ?? ''}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
    />
  );
}
