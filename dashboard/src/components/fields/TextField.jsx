import {Field} from './Field';
import styles from './fields.module.css';

/** A text input, or a text area when `rows` is set. Takes any input `type`. */
export function TextField({
  label,
  hint,
  error,
  isOptional,
  value,
  onChange,
  ...inputProps
}) {
  const Element = inputProps.rows ? 'textarea' : 'input';
  return (
    <Field label={label} hint={hint} error={error} isOptional={isOptional}>
      {controlProps => (
        <Element
          className={styles.control}
          autoComplete="off"
          value={value ?? ''}
          onChange={event => onChange(event.target.value)}
          {...controlProps}
          {...inputProps}
        />
      )}
    </Field>
  );
}

/** A numeric input whose value is a number, or null while it is empty. */
export function NumberField({onChange, ...fieldProps}) {
  return (
    <TextField
      type="number"
      onChange={text => onChange(text === '' ? null : Number(text))}
      {...fieldProps}
    />
  );
}
