// User actions. Each waits until its control is on the screen.
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

export async function pressControl(role: 'button' | 'tab' | 'radio' | 'checkbox', name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: Name, value: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Chooses an option of a SelectField. */
export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') {
    await pressPickerButton(label);
  }
  const picker = await waitFor(() =>
    screen.UNSAFE_getByProps({ prompt: label }).findByType(Picker),
  );
  const option = picker.props.children.find((item) => item.props.label === optionLabel);
  fireEvent(picker, 'valueChange', option.props.value);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

/** Sets a DateTimeField to `YYYY-MM-DD` or `YYYY-MM-DD HH:mm` in Indian Standard Time. */
export async function pickDateTime(label: string, value: string) {
  await pressPickerButton(label);
  await confirmDateTime(value);
}

/** Confirms `value` in the picker that is open. */
export async function confirmDateTime(value: string) {
  await typeText('Picker value', value);
  await pressButton('Set value');
}

async function pressPickerButton(label: string) {
  fireEvent.press(await screen.findByLabelText(`${label}, `, { exact: false }));
}
