import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../dev/fakeApi/Refusal';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';

const RESULT = {
  createdCount: 4,
  skippedCount: 0,
  newCustomerCount: 3,
  newProductCount: 4,
  totalPayablePesewas: 1_994_250,
  paidPesewas: 795_000,
  balancePesewas: 1_199_250,
  errorCount: 0,
  errors: [],
};

async function chooseFile(handleImport, sizeBytes = 600) {
  const file = {name: 'book.csv', sizeBytes, formPart: 'Customer name'};
  const rendered = await renderScreen(routes.Import, {
    role: 'admin',
    services: {documents: {pickSpreadsheet: async () => file}},
    prepare: ({api}) => api.stubRoute('POST /imports', handleImport),
  });
  await rendered.user.press(
    await screen.findByRole('button', {name: 'Choose a file'}),
  );
  return rendered;
}

test('sends only a dry run until the Admin confirms', async () => {
  const handleImport = jest.fn(() => RESULT);

  await chooseFile(handleImport);

  await screen.findByRole('button', {name: 'Import 4 agreements'});
  expect(handleImport.mock.calls.map(([{query}]) => query)).toEqual([
    {dryRun: true},
  ]);
});

test('refuses a file over 10 MB without uploading it', async () => {
  const handleImport = jest.fn();

  await chooseFile(handleImport, 11_000_000);

  expect(await screen.findByRole('alert')).toHaveTextContent(/too large/);
  expect(handleImport).not.toHaveBeenCalled();
});

test('shows the cause of an unreadable file', async () => {
  const message = 'The file has no Phone column.';

  await chooseFile(() => {
    throw new Refusal(400, 'unreadable_file', {message});
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('can repeat an import that lost its connection', async () => {
  const {api, user} = await chooseFile(() => RESULT);
  const findImportButton = () =>
    screen.findByRole('button', {name: 'Import 4 agreements'});
  api.setFault(({query}) => query.dryRun === false && 'timeout');
  await user.press(await findImportButton());
  await screen.findByRole('alert');

  api.setFault(null);
  await user.press(await findImportButton());

  expect(await screen.findByText('4 agreements imported')).toBeOnTheScreen();
});
