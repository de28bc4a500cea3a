import { useState } from 'react';

import { layout } from '@/src/theme/layout';

import { EntryRow, type EntryRowProps } from './EntryRow';

/**
 * Renders `rows` into reused slots. When `rows` shrinks, the spare slots stay in the React tree,
 * hidden, because mounting a row costs much more than updating one.
 */
export function EntryRowPool({ rows }: { rows: readonly EntryRowProps[] }) {
  const [pool, setPool] = useState({ rows, slots: rows });
  if (pool.rows !== rows) setPool({ rows, slots: [...rows, ...pool.slots.slice(rows.length)] });

  return pool.slots.map((rowProps, index) => (
    <EntryRow key={index} {...rowProps} style={index >= rows.length && layout.hidden} />
  ));
}
