import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { SwitchField } from './SwitchField';
import { TextField } from './TextField';

function createForm(defaultValues) {
  return renderHook(() => useForm({ defaultValues })).result.current;
}

test('a number pad offers Next when another field follows', () => {
  const form = createForm({ age: '', mobile: '' });

  render(<TextField form={form} name="age" label="Age" inputMode="numeric" nextField="mobile" />);

  expect(screen.getByLabelText('Age')).toHaveProp('inputAccessoryViewButtonLabel', 'Next');
});

test('a number pad offers Done on the last field', () => {
  render(<TextField form={createForm({ age: '' })} name="age" label="Age" inputMode="numeric" />);

  expect(screen.getByLabelText('Age')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});

test('a screen reader announces a field error', () => {
  const form = createForm({ age: '' });
  render(<TextField form={form} name="age" label="Age" />);

  act(() => form.setError('age', { message: 'Enter the age.' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the age.');
});

test('the native switch receives its label', () => {
  render(<SwitchField form={createForm({ is_active: true })} name="is_active" label="Active" />);

  expect(screen.getByLabelText('Active')).toHaveProp('accessibilityLabel', 'Active');
});
