import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export interface ImagePicker {
  /** Resolves with the content of the image file, or null if the user cancelled. */
  pickImage(): Promise<ArrayBuffer | null>;
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      // Makes iOS deliver a HEIC photo as JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0] ? new File(assets[0].uri).arrayBuffer() : null;
  },
};
