/** Opens an entry of the Menu tab. */
export async function openFromMenu(device, name) {
  await device.getTab('Menu').click();
  await device.getButton(name).click();
}

/** Opens a worker's detail screen from the Workers tab. */
export async function openWorker(device, name) {
  await device.getTab('Workers').click();
  await device.getButton(name).click();
}

/** Presses a button of the open sheet, which may share its name with the button that opened it. */
export async function pressInSheet(device, name) {
  await device.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

export async function chooseOption(device, controlName, optionName) {
  await device.getButton(controlName).click();
  await device.page.getByRole('radio', {name: optionName}).click();
}
