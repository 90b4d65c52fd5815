import styles from './FactList.module.css';

/** A list of Fact elements. */
export function FactList({children}) {
  return <ul className={styles.facts}>{children}</ul>;
}

/** One line of secondary information after its icon. */
export function Fact({icon: Icon, children}) {
  return (
    <li className={styles.fact}>
      <Icon size={16} />
      <span>{children}</span>
    </li>
  );
}
