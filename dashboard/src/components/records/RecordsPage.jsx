import {Pencil, Plus, Trash2, Upload} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSession} from '../../hooks/useSession';
import {Button, IconButton} from '../Button';
import {EmptyState, NoMatchesState} from '../EmptyState';
import {Row} from '../Layout';
import {Page} from '../Page';
import {PagedTable} from '../PagedTable';
import {DeleteRecordDialog} from './DeleteRecordDialog';
import styles from './records.module.css';

/**
 * The page that lists, adds, edits and deletes one kind of record. Only
 * administrators get the controls that write.
 *
 * Its text comes from `namespace`: `add`, `emptyTitle`, `emptyDescription`
 * and `deleteDescription`.
 *
 * @param {object} props
 * @param {string} props.namespace
 * @param {import('react').ElementType} props.icon For the empty state.
 * @param {object} props.pages From usePagedQuery, or `toSinglePage(query)`.
 * @param {import('../DataTable').Column[]} props.columns
 * @param {import('react').ElementType} props.Form Gets `record` (none when adding) and `onClose`; see RecordForm.
 * @param {string} props.deleteOperationId
 * @param {(record: any) => string} [props.getName]
 * @param {string} [props.importKind] Adds a link to the Import page.
 * @param {{isFiltered: boolean, clearFilter: () => void}} [props.recordFilter] From useRecordFilter.
 * @param {import('react').ReactNode} [props.toolbar] Filters, above the table.
 * @param {import('react').ReactNode} [props.actions] More buttons in the header.
 * @param {(record: any) => import('react').ReactNode} [props.renderRowActions]
 * @param {(record: any) => object} [props.getRowProps]
 * @param {import('react').ReactNode} [props.aside] A map beside the table.
 * @param {import('react').ReactNode} [props.children] The page's other dialogs.
 */
export function RecordsPage({
  namespace,
  icon,
  pages,
  columns,
  Form,
  deleteOperationId,
  getName = record => record.name,
  importKind,
  recordFilter,
  toolbar,
  actions,
  renderRowActions,
  getRowProps,
  aside,
  children,
}) {
  const {t} = useTranslation(namespace);
  const {isAdmin} = useSession();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const actionsColumn = {
    id: 'actions',
    header: t('common:actions'),
    isHeaderHidden: true,
    renderCell: record => (
      <div className={styles.rowActions}>
        {renderRowActions?.(record)}
        {isAdmin && (
          <>
            <IconButton
              icon={Pencil}
              label={t('common:records.edit', {name: getName(record)})}
              onClick={() => setDialog({type: 'form', record})}
            />
            <IconButton
              icon={Trash2}
              label={t('common:records.delete', {name: getName(record)})}
              onClick={() => setDialog({type: 'delete', record})}
            />
          </>
        )}
      </div>
    ),
  };

  const emptyState = recordFilter?.isFiltered ? (
    <NoMatchesState onClear={recordFilter.clearFilter} />
  ) : (
    <EmptyState
      icon={icon}
      title={t('emptyTitle')}
      description={t('emptyDescription')}
    />
  );

  return (
    <Page
      actions={
        <>
          {actions}
          {isAdmin && importKind && (
            <Button icon={Upload} to={`/import?kind=${importKind}`}>
              {t('common:records.import')}
            </Button>
          )}
          {isAdmin && (
            <Button
              variant="primary"
              icon={Plus}
              onClick={() => setDialog({type: 'form'})}>
              {t('add')}
            </Button>
          )}
        </>
      }>
      {toolbar && <Row>{toolbar}</Row>}
      <div className={styles.content}>
        <div className={styles.table}>
          <PagedTable
            pages={pages}
            columns={[...columns, actionsColumn]}
            getRowProps={getRowProps}
            emptyState={emptyState}
          />
        </div>
        {aside && <div className={styles.aside}>{aside}</div>}
      </div>
      {dialog?.type === 'form' && (
        <Form record={dialog.record} onClose={closeDialog} />
      )}
      {dialog?.type === 'delete' && (
        <DeleteRecordDialog
          operationId={deleteOperationId}
          id={dialog.record.id}
          name={getName(dialog.record)}
          description={t('deleteDescription')}
          onClose={closeDialog}
        />
      )}
      {children}
    </Page>
  );
}
