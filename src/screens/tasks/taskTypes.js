import {icons} from '../../components';

export const taskTypes = {
  collect: {icon: icons.payment, tone: 'success'},
  visit: {icon: icons.visit, tone: 'info'},
  deliver: {icon: icons.deliver, tone: 'indigo'},
  other: {icon: icons.tasks, tone: 'neutral'},
};
