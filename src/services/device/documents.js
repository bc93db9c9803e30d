import {errorCodes, pick, types} from '@react-native-documents/picker';

// Android's file managers and WhatsApp label a CSV file as any of these.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

export const documents = {
  /**
   * Resolves to null when the user cancels. `sizeBytes` is null when the
   * document provider does not state it.
   * @returns {Promise<{name: string, sizeBytes: number | null, formPart: object} | null>}
   */
  async pickSpreadsheet() {
    try {
      const [file] = await pick({type: SPREADSHEET_TYPES});
      const name = file.name ?? 'spreadsheet';
      // Android fails a multipart request whose file has no type.
      const type = file.type ?? 'application/octet-stream';
      return {
        name,
        sizeBytes: file.size,
        formPart: {uri: file.uri, name, type},
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
