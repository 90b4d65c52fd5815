import clsx from 'clsx';
import {ChevronDown} from 'lucide-react';
import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {toggleItem} from '../../utils/collections';
import {includesText} from '../../utils/includesText';
import {Button} from '../Button';
import {MutedText} from '../Layout';
import {Popover} from '../Popover';
import {Checkbox} from './Checkbox';
import {Field} from './Field';
import styles from './fields.module.css';

const minSearchableOptionCount = 9;

/**
 * A button that opens a list of checkboxes.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.emptyLabel The button's text while nothing is selected.
 * @param {(count: number) => string} [props.formatSummary] Its text for several values.
 * @param {Array<{value: string, label: string}>} props.options
 * @param {string[]} props.value
 * @param {(value: string[]) => void} props.onChange
 */
export function MultiSelect({
  label,
  emptyLabel,
  formatSummary,
  options,
  value,
  onChange,
  ...buttonProps
}) {
  const {t} = useTranslation();
  const summaryId = useId();
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(option =>
    includesText(option.label, searchText),
  );

  const getSummary = () => {
    if (value.length === 0) {
      return emptyLabel;
    }
    const firstOption = options.find(option => option.value === value[0]);
    if (value.length === 1 && firstOption) {
      return firstOption.label;
    }
    return (
      formatSummary?.(value.length) ?? t('selectedCount', {count: value.length})
    );
  };

  return (
    <Popover
      label={label}
      onOpenChange={() => setSearchText('')}
      trigger={
        <button
          type="button"
          aria-label={label}
          aria-describedby={summaryId}
          className={clsx(styles.control, styles.trigger)}
          {...buttonProps}>
          <span id={summaryId}>{getSummary()}</span>
          <ChevronDown size={15} />
        </button>
      }>
      {options.length >= minSearchableOptionCount && (
        <input
          type="search"
          aria-label={t('search')}
          placeholder={t('search')}
          className={styles.control}
          value={searchText}
          onChange={event => setSearchText(event.target.value)}
        />
      )}
      <div className={styles.options}>
        {matchingOptions.map(option => (
          <Checkbox
            key={option.value}
            label={option.label}
            value={value.includes(option.value)}
            onChange={() => onChange(toggleItem(value, option.value))}
          />
        ))}
        {matchingOptions.length === 0 && (
          <MutedText as="p">{t('noMatches')}</MutedText>
        )}
      </div>
      {value.length > 0 && (
        <Button variant="text" onClick={() => onChange([])}>
          {t('clearSelection')}
        </Button>
      )}
    </Popover>
  );
}

/** A MultiSelect with a label, a hint and an error. */
export function MultiSelectField({hint, error, isOptional, ...selectProps}) {
  return (
    <Field
      label={selectProps.label}
      hint={hint}
      error={error}
      isOptional={isOptional}>
      {controlProps => <MultiSelect {...controlProps} {...selectProps} />}
    </Field>
  );
}
