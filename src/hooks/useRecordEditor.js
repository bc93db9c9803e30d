import {useState} from 'react';
import {useServices} from './useServices';
import {useStores} from './useStores';

/**
 * Gives a form its initial record and its save function, whether it creates a
 * record, edits recordId or corrects the rejected outbox item outboxItemId.
 */
export function useRecordEditor(store, {recordId, outboxItemId}) {
  const {outbox} = useStores();
  const {createUuid} = useServices();
  const [newId] = useState(createUuid);
  const [initialRecord] = useState(() => {
    const item = outboxItemId && outbox.getById(outboxItemId);
    if (item) {
      return {...store.getById(item.recordId), ...item.payload};
    }
    return recordId ? store.getById(recordId) : undefined;
  });

  function saveRecord(fields) {
    if (outboxItemId) {
      return outbox.correct(outboxItemId, fields);
    }
    return recordId
      ? store.update(recordId, fields)
      : store.create({id: newId, ...fields});
  }

  return {initialRecord, saveRecord};
}
