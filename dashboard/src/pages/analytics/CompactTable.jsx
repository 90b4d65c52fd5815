import clsx from 'clsx';

import styles from './Analytics.module.css';

/**
 * A short table inside a Card. Its first column heads each row.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {Array<{header: string, renderCell: Function, isWide?: boolean}>} props.columns
 * @param {object[]} props.rows
 */
export function CompactTable({label, columns, rows}) {
  const [firstColumn, ...otherColumns] = columns;
  const getClassName = column => clsx(column.isWide && styles.wideCell);
  return (
    <table aria-label={label} className={styles.table}>
      <thead>
        <tr>
          {columns.map(column => (
            <th
              key={column.header}
              scope="col"
              className={getClassName(column)}>
              {column.header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            <th scope="row">{firstColumn.renderCell(row)}</th>
            {otherColumns.map(column => (
              <td key={column.header} className={getClassName(column)}>
                {column.renderCell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
