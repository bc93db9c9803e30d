import {useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {showToast} from '../components/feedback/Toast';
import {recordStrings} from '../constants/strings/records';
import {useStores} from './useStores';

/**
 * For a form opened with the outboxItemId parameter.
 * item is undefined otherwise, and stays the same after the outbox replaces it.
 */
export function useOutboxCorrection() {
  const {outbox} = useStores();

  const {params} = useRoute();
  const [item] = useState(() => outbox.getById(params?.outboxItemId));

  async function resend(fields) {
    await outbox.correct(item.id, fields);
    showToast(recordStrings.resent);
  }

  return {item, resend};
}
