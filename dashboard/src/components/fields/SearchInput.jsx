import {Search} from 'lucide-react';
import {useEffect, useEffectEvent, useState} from 'react';

import styles from './fields.module.css';

const debounceMs = 250;
const maxSearchLength = 100;

/** A search box that calls `onChange` when typing pauses. Enter submits no surrounding form. */
export function SearchInput({label, value, onChange, ref}) {
  // Null while the box shows `value`, so that Back and "Clear filters" reach it.
  const [draft, setDraft] = useState(null);
  if (draft === value) {
    setDraft(null);
  }

  const commitDraft = useEffectEvent(() => onChange(draft));
  useEffect(() => {
    if (draft === null) {
      return undefined;
    }
    const timer = setTimeout(commitDraft, debounceMs);
    return () => clearTimeout(timer);
  }, [draft]);

  return (
    <span className={styles.searchFrame}>
      <Search size={16} />
      <input
        ref={ref}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={maxSearchLength}
        className={styles.control}
        value={draft ?? value}
        onChange={event => setDraft(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
      />
    </span>
  );
}
