import {radii} from '@saaf/design-tokens';
import {Photo} from './Photo';

/** A small square photo. Other props go to `Photo`. */
export function Thumbnail({size = 60, ...photoProps}) {
  return (
    <Photo
      style={{width: size, height: size, borderRadius: radii.thumbnail}}
      {...photoProps}
    />
  );
}
