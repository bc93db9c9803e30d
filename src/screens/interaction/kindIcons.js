import {icons} from '../../components';

export const KIND_ICONS = {
  visit: icons.visit,
  call: icons.call,
  note: icons.note,
  promise: icons.promise,
};
