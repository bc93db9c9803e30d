import {screen, userEvent} from '@testing-library/react-native';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

/** @param {Record<string, string>} textsByLabel Replaces the text of each labelled field. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
