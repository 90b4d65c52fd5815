import {useSearchParams} from 'react-router';

/**
 * Returns the URL's search parameters and a function that changes some of
 * them. In `changes`, an array repeats its parameter, and null or '' removes it.
 *
 * @returns {[URLSearchParams, (changes: object) => void]}
 */
export function useUrlParams() {
  const [searchParams, setSearchParams] = useSearchParams();

  function updateParams(changes) {
    // The router's copy lags behind two updates in quick succession.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      nextParams.delete(name);
      [value]
        .flat()
        .filter(item => (item ?? '') !== '')
        .forEach(item => nextParams.append(name, item));
    }
    setSearchParams(nextParams, {replace: true, flushSync: true});
  }

  return [searchParams, updateParams];
}

/**
 * Returns the URL parameter `name` if it is one of `values`, else the first of
 * `values`; and a function that sets it.
 *
 * @returns {[string, (value: string) => void]}
 */
export function useUrlChoice(name, values) {
  const [params, updateParams] = useUrlParams();
  const value = params.get(name);
  return [
    values.includes(value) ? value : values[0],
    nextValue => updateParams({[name]: nextValue}),
  ];
}
