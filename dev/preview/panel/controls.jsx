/** A titled group of controls. */
export function Card({icon: Icon, title, children}) {
  return (
    <section className="card" aria-label={title}>
      <h2>
        <Icon size={16} /> {title}
      </h2>
      {children}
    </section>
  );
}

/** A labelled drop-down list. `options` maps each value to its label. */
export function SelectRow({label, value, options, onChange}) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** A labelled on/off switch. */
export function SwitchRow({label, isOn, onChange}) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** A list of `{title, body, onClick}` entries, or `emptyText`. */
export function EntryList({entries, emptyText}) {
  if (entries.length === 0) {
    return <p>{emptyText}</p>;
  }
  return (
    <ul>
      {entries.map(({title, body, onClick}, index) => {
        const Element = onClick ? 'button' : 'div';
        return (
          <li key={index}>
            <Element className="entry" onClick={onClick}>
              <strong>{title}</strong>
              <span>{body}</span>
            </Element>
          </li>
        );
      })}
    </ul>
  );
}
