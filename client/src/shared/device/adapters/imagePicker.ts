import { launchImageLibraryAsync } from 'expo-image-picker';

export interface ImagePicker {
  /** Resolves with the image's URI, or null if the user cancelled. */
  pickImage(): Promise<string | null>;
}

export const imagePicker: ImagePicker = {
  pickImage: async () => (await launchImageLibraryAsync()).assets?.[0]?.uri ?? null,
};
