import {useEffect} from 'react';
import {useStores} from '../../hooks/useStores';

/** The signed-in user's result of buildCollectList. The calling component must be an observer. */
export function useCollectList() {
  const {collect} = useStores();
  const {list} = collect;

  useEffect(() => {
    collect.loadHistory();
  }, [collect, list]);

  return list;
}
