import {useState} from 'react';
import {useServices} from './useServices';

/** One id for the life of a form, so that saving twice stores one record. */
export function useRecordId() {
  const {createUuid} = useServices();
  const [id] = useState(() => createUuid());
  return id;
}
