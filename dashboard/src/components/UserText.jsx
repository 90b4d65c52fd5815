import styles from './UserText.module.css';

/** Text that a user wrote, in its own direction and with its line breaks. */
export function UserText({children}) {
  return (
    children && (
      <p dir="auto" className={styles.text}>
        {children}
      </p>
    )
  );
}
