import { t } from 'i18next';
import { ActionSheetIOS, Alert, Platform } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

function showAlert({ title, message, confirmLabel, cancelLabel }: Required<Confirmation>) {
  return new Promise<boolean>((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function showActionSheet({ title, message, confirmLabel, cancelLabel }: Required<Confirmation>) {
  const options = [confirmLabel, cancelLabel];
  return new Promise<boolean>((resolve) => {
    ActionSheetIOS.showActionSheetWithOptions(
      { title, message, options, destructiveButtonIndex: 0, cancelButtonIndex: 1 },
      (buttonIndex) => resolve(buttonIndex === 0),
    );
  });
}

// An iOS alert has its own window, which the app lock cannot cover.
const showConfirmation = Platform.OS === 'ios' ? showActionSheet : showAlert;

export const dialogs: Dialogs = {
  confirmAction: ({ cancelLabel = t('common.cancel'), ...confirmation }) =>
    showConfirmation({ ...confirmation, cancelLabel }),
};
