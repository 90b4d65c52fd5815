import {Children, Fragment} from 'react';
import {Card} from './Card';
import {Divider} from './layout';

/** A card of rows with dividers between them. */
export function ListGroup({children}) {
  return (
    <Card padding="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
