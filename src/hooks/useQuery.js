import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStores} from './useStores';

/**
 * Keeps a query of the office store current while the screen has focus.
 * @template {import('../models/office/Query').Query} T
 * @param {T} query
 * @returns {T}
 */
export function useQuery(query) {
  const {queries} = useStores().office;
  useFocusEffect(
    useCallback(() => queries.watchQuery(query), [queries, query]),
  );
  return query;
}
