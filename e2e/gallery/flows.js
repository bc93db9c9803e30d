import {readFile} from 'node:fs/promises';
import {fillSale} from '../support/fieldSteps';

const CLEAN_FILE = 'testdata/import/clean.csv';

/** Returns a step that presses each named button in turn. */
function pressButtons(...names) {
  return async device => {
    for (const name of names) {
      await device.getButton(name).first().click();
    }
  };
}

function openTab(name) {
  return device => device.getTab(name).click();
}

function enterPayment(amountText) {
  return device => device.getField('Amount received').fill(amountText);
}

function chooseImportFile(editText) {
  return async device =>
    device.pickFile(device.getButton('Choose a file'), {
      name: 'customers-2026.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(editText(await readFile(CLEAN_FILE, 'utf8'))),
    });
}

function breakRows(text) {
  return text.replace('0270000109', '027').replace(/monthly/i, 'daily');
}

async function enterWrongPassword(device) {
  await device.getField('Email or phone').fill('nana@adom.example');
  await device.getField('Password').fill('not-the-password');
  await device.getButton('Sign in').click();
}

async function enterSale(device) {
  await pressButtons('Choose customer', /\d{3} \d{4}/)(device);
  await fillSale(device, 'Double-door fridge', {Deposit: '200'});
}

async function repeatPayment(device) {
  await enterPayment('300')(device);
  await device.getButton(/^Confirm GHS/).click();
}

async function createInvite(device) {
  await device.getField('Their email or phone').fill('024 000 0199');
  await device.getButton('Create invite').click();
}

/**
 * The sheets, inner tabs and form errors of each group, as
 * [image name, screen, step that reveals it]. Those that change records are in `ownFirm`.
 */
export const FLOWS = {
  signedOut: [
    ['wrongPassword', 'SignIn', enterWrongPassword],
    ['signUpErrors', 'SignUp', pressButtons('Create account')],
  ],
  worker: [
    ['visitOutcome', 'Collect', pressButtons(/days? late/)],
    ['promise', 'Collect', pressButtons(/days? late/, 'Promised to pay')],
    ['choosePayer', 'WorkerHome', pressButtons('Log payment')],
    ['paymentPreview', 'LogPayment', enterPayment('300')],
    ['blockedPayment', 'LogPayment', enterPayment('99,000')],
    ['handOver', 'MyCash', pressButtons('Hand over cash')],
    ['customerErrors', 'CustomerForm', pressButtons('Save customer')],
    ['customerNotes', 'Customer', openTab('Notes')],
    ['customerDetails', 'Customer', openTab('Details')],
    ['statement', 'Customer', pressButtons('Send statement')],
    ['agreementTerms', 'Agreement', openTab('Terms')],
    ['chooseProduct', 'NewSale', pressButtons('Choose product')],
    ['saleErrors', 'NewSale', pressButtons('Confirm sale')],
    ['salePreview', 'NewSale', enterSale],
    ['signOut', 'Settings', pressButtons('Sign out')],
  ],
  admin: [
    ['void', 'Receipt', pressButtons('Void payment')],
    ['agreementMenu', 'Agreement', pressButtons('More actions')],
    ['cancel', 'Agreement', pressButtons('More actions', 'Cancel agreement')],
    ['resolve', 'Review', pressButtons('Resolve')],
    ['countHandover', 'Cash', pressButtons(/Count$/)],
    ['deactivate', 'WorkerDetail', pressButtons('Deactivate')],
    ['chooseDates', 'AdminHome', pressButtons('Date range')],
    ['selectAgreements', 'AgreementList', pressButtons('Change collector')],
    ['taskErrors', 'TaskForm', pressButtons('Assign task')],
    ['monthReport', 'Reports', openTab('Month')],
    ['exports', 'Reports', openTab('Export')],
    ['importReady', 'Import', chooseImportFile(text => text)],
    ['importProblems', 'Import', chooseImportFile(breakRows)],
  ],
  ownFirm: [
    ['askAgain', 'LogPayment', repeatPayment],
    [
      'paidInFull',
      'LogPayment',
      pressButtons(/^Balance/, /^Confirm GHS/, /^Yes, record/),
    ],
    ['inviteCode', 'Invite', createInvite],
  ],
};
