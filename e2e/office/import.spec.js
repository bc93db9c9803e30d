import {readFile} from 'node:fs/promises';
import {expect, test} from '../support';
import {openFromMenu} from './navigation';

const CLEAN_FILE = 'testdata/import/clean.csv';
const AS_SAVED_FILE = 'testdata/import/as-saved.csv';

async function chooseFile(office, file) {
  await openFromMenu(office, 'Import agreements');
  await office.pickFile(office.getButton('Choose a file'), file);
}

for (const file of [CLEAN_FILE, AS_SAVED_FILE]) {
  test(`imports the four agreements of ${file}`, async ({
    admin,
    openDevice,
  }) => {
    const office = await openDevice(admin);
    await chooseFile(office, file);
    await expect(office.getText('GHS 11,992.50')).toBeVisible();

    await office.getButton('Import 4 agreements').click();
    await office.getButton('See agreements').click();

    await expect(office.getButton('Double-door fridge')).toContainText(
      '900.00',
    );
    await expect(office.getButton('Efua Ɔpɔku')).toContainText('2,530.00');
    await expect(office.getButton('Motorbike 125cc')).toContainText('8,160.00');
    await expect(office.getButton('gas cooker')).toContainText('402.50');
  });
}

test('a second copy of an imported book has nothing to import', async ({
  admin,
  openDevice,
}) => {
  const office = await openDevice(admin);
  await chooseFile(office, CLEAN_FILE);
  await office.getButton('Import 4 agreements').click();
  await expect(office.getText('4 agreements imported')).toBeVisible();
  await office.getButton('Back').click();

  await chooseFile(office, AS_SAVED_FILE);

  await expect(office.getText('already in Kakra.')).toBeVisible();
  await expect(office.getButton(/^Import \d/)).toBeHidden();
});

test('a problem is listed by row and column, and blocks the import', async ({
  admin,
  openDevice,
}) => {
  const text = (await readFile(CLEAN_FILE, 'utf8')).replace(
    '0270000109',
    '027',
  );
  const office = await openDevice(admin);

  await chooseFile(office, {
    name: 'book.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

  await expect(office.getText('1 problem found.')).toBeVisible();
  await expect(office.getText('Row 3 · Phone')).toBeVisible();
  await expect(office.getButton(/^Import \d/)).toBeHidden();
});

test('shares the template as a workbook', async ({admin, openDevice}) => {
  const office = await openDevice(admin);
  await openFromMenu(office, 'Import agreements');

  const {fileName, path} = await office.receiveSharedFile(
    office.getButton('Get the template'),
  );

  expect(fileName).toBe('kakra-import-template.xlsx');
  expect(await readFile(path, 'latin1')).toContain('xl/workbook.xml');
});
