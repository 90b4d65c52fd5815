import {useUrlParams} from '../../hooks/useUrlParams';

/**
 * A list's filter, kept in the URL parameters called `names`. `filter` holds
 * the API's query parameters, and `bindFilter(name)` the props of a control.
 *
 * @param {string[]} names
 */
export function useRecordFilter(names) {
  const [params, updateParams] = useUrlParams();
  const mapNames = getValue =>
    Object.fromEntries(names.map(name => [name, getValue(name)]));
  return {
    filter: mapNames(name => params.get(name)?.trim() || undefined),
    isFiltered: names.some(name => params.has(name)),
    clearFilter: () => updateParams(mapNames(() => null)),
    bindFilter: name => ({
      value: params.get(name) ?? '',
      onChange: value => updateParams({[name]: value}),
    }),
  };
}
