import {useId} from 'react';

import {Stack} from '../Layout';
import {FieldMessage} from './Field';
import styles from './fields.module.css';

/**
 * A radio group with one card per option.
 *
 * @param {object} props
 * @param {Array<{value: string, label: string, tag?: string, description?: string}>} props.options
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {string} [props.error]
 * @param {?string} props.value
 * @param {(value: string) => void} props.onChange
 */
export function RadioCards({label, hint, error, options, value, onChange}) {
  const groupName = useId();
  return (
    <fieldset>
      <legend className={styles.legend}>{label}</legend>
      <Stack gap={8}>
        {options.map(option => (
          <label key={option.value} className={styles.radioCard}>
            <input
              type="radio"
              name={groupName}
              checked={option.value === value}
              onChange={() => onChange(option.value)}
            />
            <span>
              {option.label}{' '}
              {option.tag && <span className={styles.tag}>{option.tag}</span>}
              {option.description && (
                <span className={styles.description}>
                  {' '}
                  {option.description}
                </span>
              )}
            </span>
          </label>
        ))}
        <FieldMessage hint={hint} error={error} />
      </Stack>
    </fieldset>
  );
}
