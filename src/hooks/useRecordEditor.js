import {useState} from 'react';
import {buildUpdatePayload} from '../services/sync/entities';
import {useOutboxCorrection} from './useOutboxCorrection';
import {useRecordId} from './useRecordId';
import {useStores} from './useStores';

/**
 * Gives a form its initial record and its save function, whether it creates a
 * record, edits recordId or corrects the route's rejected outbox item.
 */
export function useRecordEditor(store, recordId) {
  const {outbox} = useStores();
  const {item} = useOutboxCorrection();
  const newId = useRecordId();
  const id = item?.recordId ?? recordId ?? newId;
  // The store applies a rejected create to its record, but not a rejected update.
  const [initialRecord] = useState(() =>
    item?.op === 'update'
      ? {...store.getById(id), ...item.payload}
      : store.getById(id),
  );

  function saveRecord(fields) {
    if (!initialRecord) {
      return store.create({id, ...fields});
    }
    // Compares with the record as the form opened, so that an edit synced meanwhile is not undone.
    const changes = buildUpdatePayload(initialRecord, fields);
    return item ? outbox.correct(item.id, changes) : store.update(id, changes);
  }

  return {id, initialRecord, saveRecord};
}
