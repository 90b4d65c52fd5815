import clsx from 'clsx';
import {ChevronDown} from 'lucide-react';

import {Field} from './Field';
import styles from './fields.module.css';

/**
 * A native select. Without a surrounding Field it is a compact filter, named
 * by `aria-label`.
 *
 * @param {object} props
 * @param {Array<{value: string | number, label: string}>} props.options
 * @param {string} [props.emptyLabel] Adds a first option whose value is null.
 * @param {string | number | null} props.value
 * @param {(value: string | number | null) => void} props.onChange
 */
export function Select({options, emptyLabel, value, onChange, ...selectProps}) {
  const handleChange = event => {
    const selectedOption = options.find(
      option => String(option.value) === event.target.value,
    );
    onChange(selectedOption?.value ?? null);
  };
  return (
    <span className={styles.selectFrame}>
      <select
        className={clsx(styles.control, styles.select)}
        value={value ?? ''}
        onChange={handleChange}
        {...selectProps}>
        {emptyLabel && <option value="">{emptyLabel}</option>}
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <ChevronDown size={15} />
    </span>
  );
}

/** A Select with a label, a hint and an error. */
export function SelectField({label, hint, error, isOptional, ...selectProps}) {
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      {controlProps => <Select {...controlProps} {...selectProps} />}
    </Field>
  );
}
