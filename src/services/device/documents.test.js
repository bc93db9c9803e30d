import {pick} from '@react-native-documents/picker';
import {documents} from './documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  types: {},
  pick: jest.fn(),
}));

const uri = 'content://downloads/7';

test('returns the file as a multipart form part', async () => {
  pick.mockResolvedValue([{uri, name: 'book.csv', type: 'text/csv', size: 90}]);
  expect(await documents.pickSpreadsheet()).toEqual({
    name: 'book.csv',
    sizeBytes: 90,
    formPart: {uri, name: 'book.csv', type: 'text/csv'},
  });
});

test('fills in a name and type that the provider omits', async () => {
  pick.mockResolvedValue([{uri, name: null, type: null, size: null}]);
  const {formPart} = await documents.pickSpreadsheet();
  expect(formPart).toEqual({
    uri,
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

test('returns null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await documents.pickSpreadsheet()).toBeNull();
});

test('rejects when the picker fails', async () => {
  const expected = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(expected);
  await expect(documents.pickSpreadsheet()).rejects.toBe(expected);
});
