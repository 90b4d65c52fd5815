import {useApiQuery} from '../../hooks/useApi';

/** Returns the citations as options for Select; none while they load. */
export function useSourceOptions() {
  const citations = useApiQuery('listCitations').data?.items ?? [];
  return citations.map(({id, title}) => ({value: id, label: title}));
}
