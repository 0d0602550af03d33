import { act, fireEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { lightColors } from '@/constants/tokens';
import { DeviceContext } from '@/shared/device/DeviceContext';
import { useUnsavedChangesGuard } from '@/shared/forms/useUnsavedChangesGuard';

import { Button, getSheetOptions, Screen, ToastProvider, useToast } from '.';

const SHEET_ROUTE = '(sheets)/note';

function SheetWithUnsavedText() {
  const showToast = useToast();
  useUnsavedChangesGuard(true);
  return (
    <Screen title="Note">
      <Button label="Save" onPress={() => showToast('Not saved', 'error')} />
    </Screen>
  );
}

function openSheet({ shouldDiscard }) {
  const dialogs = { confirmAction: jest.fn().mockResolvedValue(shouldDiscard) };
  renderRouter({
    _layout: () => (
      <DeviceContext value={{ dialogs }}>
        <ToastProvider>
          <Stack>
            <Stack.Screen name="index" />
            <Stack.Screen name={SHEET_ROUTE} options={getSheetOptions(SHEET_ROUTE, lightColors)} />
          </Stack>
        </ToastProvider>
      </DeviceContext>
    ),
    index: () => null,
    [SHEET_ROUTE]: SheetWithUnsavedText,
  });
  act(() => router.push('/note'));
  return dialogs;
}

function getNativeScreen() {
  return screen.UNSAFE_root.findAll(({ props }) => !!props.screenId).at(-1);
}

test('a toast appears once while a sheet is open', () => {
  openSheet({ shouldDiscard: false });

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getAllByText('Not saved', { includeHiddenElements: true })).toHaveLength(1);
});

if (Platform.OS === 'ios') {
  test('unsaved text blocks the swipe that dismisses a native sheet', () => {
    openSheet({ shouldDiscard: false });

    expect(getNativeScreen().props.preventNativeDismiss).toBe(true);
  });

  test('a toast is rendered inside the native sheet', () => {
    openSheet({ shouldDiscard: false });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(getNativeScreen()).toContainElement(screen.getByText('Not saved'));
  });
}

if (Platform.OS === 'android') {
  const dragSheetDown = (translationY) =>
    act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY }]));

  test('declining to discard after a swipe keeps the sheet open', async () => {
    const dialogs = openSheet({ shouldDiscard: false });

    await dragSheetDown(200);

    expect(dialogs.confirmAction).toHaveBeenCalledTimes(1);
    expect(screen).toHavePathname('/note');
  });

  test('agreeing to discard after a swipe closes the sheet', async () => {
    openSheet({ shouldDiscard: true });

    await dragSheetDown(200);

    expect(screen).toHavePathname('/');
  });

  test('a short drag does not close the sheet', async () => {
    openSheet({ shouldDiscard: true });

    await dragSheetDown(40);

    expect(screen).toHavePathname('/note');
  });

  test('a tap on the backdrop asks before it discards text', async () => {
    const dialogs = openSheet({ shouldDiscard: false });

    await act(async () =>
      fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true })),
    );

    expect(dialogs.confirmAction).toHaveBeenCalledTimes(1);
  });
}
