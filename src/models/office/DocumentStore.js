import {normalizeSearchText} from '../../domain/search';
import * as documentsApi from '../../services/api/documents';

// A customer's name may hold characters that a file name cannot.
function createFileName(parts, extension) {
  const text = normalizeSearchText(parts.filter(Boolean).join(' '));
  return `${text.match(/[a-z0-9]+/g).join('-')}.${extension}`;
}

/** Downloads a file that the server builds, and opens the share sheet with it. */
export class DocumentStore {
  constructor(context) {
    this.context = context;
  }

  async shareAgreementPdf(agreementId) {
    const {client, agreements, customers} = this.context;
    const {customerId, saleDate} = agreements.getById(agreementId);
    const customerName = customers.getById(customerId)?.fullName;
    await this.shareDownload(
      await documentsApi.getAgreementPdf(client, agreementId),
      createFileName(['agreement', customerName, saleDate], 'pdf'),
    );
  }

  async shareStatementPdf(customerId) {
    const {client, customers, clock} = this.context;
    const customerName = customers.getById(customerId).fullName;
    await this.shareDownload(
      await documentsApi.getStatementPdf(client, customerId),
      createFileName(['statement', customerName, clock.today], 'pdf'),
    );
  }

  async shareImportTemplate() {
    await this.shareDownload(
      await documentsApi.getImportTemplate(this.context.client),
      'kakra-import-template.xlsx',
    );
  }

  /**
   * @param {'payments' | 'agreements' | 'customers' | 'month-summary'} name
   * @param {'csv' | 'xlsx'} format
   * @param {{from?: string, to?: string, month?: string}} [period]
   */
  async shareExport(name, format, period = {}) {
    const {client, clock} = this.context;
    const dates = Object.values(period).join(' to ') || clock.today;
    await this.shareDownload(
      await documentsApi.getExport(client, `${name}.${format}`, period),
      createFileName([name, dates], format),
    );
  }

  shareDownload(download, fileName) {
    return this.context.services.share.shareFile({...download, fileName});
  }
}
