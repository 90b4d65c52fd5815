import {Checkbox} from '../../components/fields/Checkbox';
import {FieldMessage} from '../../components/fields/Field';
import fieldStyles from '../../components/fields/fields.module.css';
import {Row} from '../../components/Layout';
import {toggleItem} from '../../utils/collections';
import styles from './Schedules.module.css';

/** A field of a few short options side by side; `value` lists the checked ones. */
export function CheckboxRow({label, error, options, value, onChange, ref}) {
  return (
    <fieldset>
      <legend className={fieldStyles.legend}>{label}</legend>
      <Row gap={16} className={styles.checkboxRow}>
        {options.map((option, index) => (
          <Checkbox
            key={option.value}
            ref={index === 0 ? ref : undefined}
            label={option.label}
            value={value.includes(option.value)}
            onChange={() => onChange(toggleItem(value, option.value))}
          />
        ))}
      </Row>
      <FieldMessage error={error} />
    </fieldset>
  );
}
