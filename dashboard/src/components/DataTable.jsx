import {
  createSortedRowModel,
  rowSortingFeature,
  sortFns,
  tableFeatures,
  useTable,
} from '@tanstack/react-table';
import clsx from 'clsx';
import {ArrowDown, ArrowUp, ChevronsUpDown} from 'lucide-react';
import {useId} from 'react';
import {useTranslation} from 'react-i18next';

import styles from './DataTable.module.css';
import {SkeletonBlock} from './Skeleton';

const skeletonRowCount = 8;
const noRows = [];
const features = tableFeatures({
  rowSortingFeature,
  sortedRowModel: createSortedRowModel(),
  sortFns,
});
const sortStates = {
  asc: {icon: ArrowUp, ariaSort: 'ascending'},
  desc: {icon: ArrowDown, ariaSort: 'descending'},
  false: {icon: ChevronsUpDown},
};

/**
 * @typedef {object} Column
 * @property {string} id
 * @property {import('react').ReactNode} header
 * @property {(row: any) => import('react').ReactNode} renderCell
 * @property {(row: any) => string | number} [getSortValue] Lets the user sort the loaded rows.
 * @property {boolean} [isHeaderHidden] Leaves the header to screen readers.
 * @property {boolean} [isSecondary] Hides the column on a narrow page.
 * @property {'end'} [align]
 * @property {number | string} [width]
 */

function getCellClassName(column) {
  return clsx(
    column.align === 'end' && styles.end,
    column.isSecondary && styles.secondary,
  );
}

function HeaderCell({column, sorting}) {
  const {icon: SortIcon, ariaSort} = sortStates[sorting.getIsSorted()];
  return (
    <th
      scope="col"
      aria-sort={ariaSort}
      className={getCellClassName(column)}
      style={{width: column.width}}>
      {column.getSortValue ? (
        <button
          type="button"
          className={styles.sortButton}
          onClick={sorting.getToggleSortingHandler()}>
          {column.header}
          <SortIcon size={13} />
        </button>
      ) : (
        <span className={clsx(column.isHeaderHidden && 'visually-hidden')}>
          {column.header}
        </span>
      )}
    </th>
  );
}

function SkeletonRows({columns}) {
  return Array.from({length: skeletonRowCount}, (_, index) => (
    <tr key={index}>
      {columns.map(column => (
        <td key={column.id} className={getCellClassName(column)}>
          <SkeletonBlock />
        </td>
      ))}
    </tr>
  ));
}

/**
 * A table with a sticky header. It shows skeleton rows while `rows` is
 * undefined, and `emptyState` when `rows` is empty.
 *
 * @param {object} props
 * @param {string} props.label
 * @param {Column[]} props.columns
 * @param {object[]} [props.rows]
 * @param {(row: any) => string} [props.getRowId] The row's `id` by default.
 * @param {(row: any) => object} [props.getRowProps] Attributes of the row; `aria-current` highlights it.
 * @param {import('react').ReactNode} [props.emptyState]
 * @param {import('react').ReactNode} [props.footer]
 * @param {number} [props.scrollKey] A change scrolls back to the first row.
 */
export function DataTable({
  label,
  columns,
  rows,
  getRowId = row => row.id,
  getRowProps,
  emptyState,
  footer,
  scrollKey,
}) {
  const {t} = useTranslation();
  const captionId = useId();
  const table = useTable({
    features,
    data: rows ?? noRows,
    columns: columns.map(({id, getSortValue}) => ({
      id,
      accessorFn: getSortValue,
    })),
    getRowId,
  });

  return (
    <div className={styles.frame}>
      <div
        key={scrollKey}
        role="region"
        aria-labelledby={captionId}
        tabIndex={0}
        className={styles.scroller}>
        <table aria-busy={!rows} className={styles.table}>
          <caption id={captionId} className="visually-hidden">
            {rows ? label : t('loading')}
          </caption>
          <thead>
            <tr>
              {columns.map(column => (
                <HeaderCell
                  key={column.id}
                  column={column}
                  sorting={table.getColumn(column.id)}
                />
              ))}
            </tr>
          </thead>
          <tbody>
            {!rows && <SkeletonRows columns={columns} />}
            {table.getRowModel().rows.map(({id, original}) => (
              <tr key={id} {...getRowProps?.(original)}>
                {columns.map(column => (
                  <td key={column.id} className={getCellClassName(column)}>
                    {column.renderCell(original)}
                  </td>
                ))}
              </tr>
            ))}
          </tbody>
        </table>
        {rows?.length === 0 && emptyState}
      </div>
      {footer}
    </div>
  );
}
