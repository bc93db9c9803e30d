import {addDaysToDate} from '../../src/domain/dates';
import {getToday} from '../support';

/** Records one unpaid sale for each customer name, due that many days ago. */
export async function createLateSales(seller, product, daysLateByName) {
  for (const [fullName, daysLate] of Object.entries(daysLateByName)) {
    const customer = await seller.createCustomer({fullName});
    await seller.createSale(customer, product, {
      firstDueDate: addDaysToDate(getToday(), -daysLate),
    });
  }
}
