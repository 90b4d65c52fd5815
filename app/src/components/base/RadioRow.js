import {Icon} from './Icon';
import {ListRow} from './ListRow';

/** A ListRow that is one option of a single choice. */
export function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'circle-check' : 'circle'}
          color={isSelected ? 'textAccent' : 'controlBorder'}
        />
      }
      {...rowProps}
    />
  );
}
