import {icons} from '../../components';
import {paymentStrings} from '../../constants/strings/payments';
import {createOptions} from '../shared/options';

export const METHOD_TILES = {
  cash: {icon: icons.payment, tone: 'success'},
  momo: {icon: icons.momo, tone: 'indigo'},
};

export const METHOD_OPTIONS = createOptions(paymentStrings.methods, {
  cash: icons.payment,
  momo: icons.momo,
});
