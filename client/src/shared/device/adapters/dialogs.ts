import { t } from 'i18next';
import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
}

export const dialogs: Dialogs = {
  confirmAction: ({ title, message, confirmLabel, cancelLabel = t('common.cancel') }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
