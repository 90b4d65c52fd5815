import {useFormatters} from '../hooks/useFormatters';
import styles from './Chips.module.css';

/**
 * A row of chips of which one is selected, for queues and tabs.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {Array<{value: string, label: string, count?: number, isCountCapped?: boolean}>} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export function Chips({label, options, value, onChange}) {
  const {formatCount} = useFormatters();
  return (
    <div role="group" aria-label={label} className={styles.chips}>
      {options.map(option => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          className={styles.chip}
          onClick={() => onChange(option.value)}>
          {option.label}{' '}
          {option.count !== undefined && (
            <span className={styles.count}>
              {formatCount(option.count, option.isCountCapped)}
            </span>
          )}
        </button>
      ))}
    </div>
  );
}
