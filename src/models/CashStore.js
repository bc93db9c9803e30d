import {computed, makeObservable} from 'mobx';
import {isExistingAgreement} from '../domain/agreements';
import {sortNewestFirst} from '../domain/collections';
import {sumAmounts} from '../domain/money';
import {RecordView} from './RecordView';

export class CashStore {
  #account;
  #view;

  constructor(account) {
    this.#account = account;
    this.#view = new RecordView(account, 'handover');
    makeObservable(this, {
      heldPesewas: computed,
      declaredPesewas: computed,
      handovers: computed,
      ownHandovers: computed,
    });
  }

  /** The server's figure plus the cash that it does not know of. A refused payment is still cash in hand. */
  get heldPesewas() {
    const {database, payments, agreements} = this.#account;
    const cashPayments = payments.unsynced.filter(
      payment => payment.method === 'cash',
    );
    const cashSales = agreements.unsyncedSales.filter(
      sale => sale.depositMethod === 'cash' && !isExistingAgreement(sale),
    );
    return (
      database.state.cashHeldPesewas +
      sumAmounts(cashPayments) +
      sumAmounts(cashSales, sale => sale.depositPesewas)
    );
  }

  /** The total of the user's handovers that await confirmation. */
  get declaredPesewas() {
    return sumAmounts(
      this.ownHandovers.filter(handover => !handover.confirmedAt),
      handover => handover.declaredPesewas,
    );
  }

  get handovers() {
    return sortNewestFirst(this.#view.all);
  }

  get ownHandovers() {
    return this.listHandoversByAgent(this.#account.userId);
  }

  listHandoversByAgent(userId) {
    return this.handovers.filter(handover => handover.agentId === userId);
  }

  declareHandover({id, ...fields}) {
    return this.#view.create(id, () => fields);
  }
}
