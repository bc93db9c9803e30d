import {object} from 'yup';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {productStrings} from '../../constants/strings/products';
import {
  createMarkupField,
  createPositiveAmountField,
  createTextField,
} from './fields';

export const productSchema = object({
  name: createTextField(MAX_NAME_LENGTH).required(productStrings.nameRequired),
  cashPricePesewas: createPositiveAmountField(),
  defaultMarkupBasisPoints: createMarkupField(),
});
