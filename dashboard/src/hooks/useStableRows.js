import {useState} from 'react';

function haveSameOrder(rows, otherRows) {
  return (
    rows.length === otherRows.length &&
    rows.every((row, index) => row.id === otherRows[index].id)
  );
}

/**
 * Keeps the membership and order of a live list fixed while `isFrozen`. The
 * rows' contents still update. A new `listKey` always shows the latest rows.
 *
 * @template {{id: string}} Row
 * @param {Row[] | undefined} latestRows
 * @param {{listKey: string, isFrozen: boolean, appendsNewRows?: boolean}} options
 *   With `appendsNewRows`, a frozen list shows new rows at its end.
 * @returns {{rows?: Row[], removedIds: string[], newCount: number, showLatest: () => void}}
 *   `removedIds` are the visible rows that `latestRows` no longer holds.
 */
export function useStableRows(
  latestRows,
  {listKey, isFrozen, appendsNewRows = false},
) {
  const [snapshot, setSnapshot] = useState({listKey, rows: latestRows});
  const showLatest = () => setSnapshot({listKey, rows: latestRows});

  const isHeld =
    isFrozen &&
    listKey === snapshot.listKey &&
    snapshot.rows?.length > 0 &&
    latestRows !== undefined &&
    !haveSameOrder(snapshot.rows, latestRows);

  if (!isHeld) {
    if (snapshot.rows !== latestRows || snapshot.listKey !== listKey) {
      showLatest();
    }
    return {rows: latestRows, removedIds: [], newCount: 0, showLatest};
  }

  const latestById = new Map(latestRows.map(row => [row.id, row]));
  const visibleIds = snapshot.rows.map(row => row.id);
  const rows = snapshot.rows.map(row => latestById.get(row.id) ?? row);
  const newRows = latestRows.filter(row => !visibleIds.includes(row.id));
  if (appendsNewRows && newRows.length > 0) {
    setSnapshot({listKey, rows: [...rows, ...newRows]});
  }
  return {
    rows,
    removedIds: visibleIds.filter(id => !latestById.has(id)),
    newCount: newRows.length,
    showLatest,
  };
}
