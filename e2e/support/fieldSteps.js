import {expect} from '@playwright/test';

/** fields maps a field's label to its text. */
export async function fillFields(device, fields) {
  for (const [label, text] of Object.entries(fields)) {
    await device.getField(label).fill(text);
  }
}

export async function openPortfolio(device, customerName) {
  await device.getTab('Customers').click();
  await device.getButton(customerName).click();
}

/** Starts on Log payment, and ends on the receipt. */
export async function confirmPayment(device, amountText) {
  await device.getField('Amount received').fill(amountText);
  await device.getButton(/^Confirm GHS/).click();
  await expect(device.getText('Payment recorded')).toBeVisible();
}

/** Starts on a portfolio or an agreement, and ends on the receipt. */
export async function logPayment(device, amountText) {
  await device.getButton('Log payment').click();
  await confirmPayment(device, amountText);
}

/** Starts on New sale with its customer chosen. */
export async function fillSale(device, productName, fields) {
  await device.getButton('Choose product').click();
  await device.getButton(productName).click();
  await fillFields(device, fields);
}

/** Returns the value beside a label in a card of details. */
export function getDetail(device, label) {
  return device
    .getText(label, {exact: true})
    .locator('xpath=following-sibling::*[1]');
}
