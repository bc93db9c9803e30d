import {Refusal} from './Refusal';

/** Every firm's rows, each with the change number of its last write. */
export class FakeDatabase {
  epoch = 1;
  changeNumber = 0;
  rows = new Map();

  putRecord(firmId, collectionName, record) {
    const changeNumber = ++this.changeNumber;
    const createdNumber =
      this.rows.get(record.id)?.createdNumber ?? changeNumber;
    this.rows.set(record.id, {
      firmId,
      collectionName,
      record,
      changeNumber,
      createdNumber,
    });
    return record;
  }

  findRecord(firmId, collectionName, id) {
    const row = this.rows.get(id);
    const isMatch =
      row?.firmId === firmId && row.collectionName === collectionName;
    return isMatch ? row.record : undefined;
  }

  getRecord(firmId, collectionName, id, field) {
    const record = this.findRecord(firmId, collectionName, id);
    if (!record) {
      throw new Refusal(404, 'not_found', {field});
    }
    return record;
  }

  /** Lists one firm's records, or every firm's without firmId. */
  listRecords(collectionName, firmId) {
    return [...this.rows.values()]
      .filter(row => row.collectionName === collectionName)
      .filter(row => !firmId || row.firmId === firmId)
      .map(row => row.record);
  }

  createBackup() {
    return {rows: new Map(this.rows), changeNumber: this.changeNumber};
  }

  restoreBackup({rows, changeNumber}) {
    this.rows = new Map(rows);
    this.changeNumber = changeNumber;
    this.epoch += 1;
  }
}
