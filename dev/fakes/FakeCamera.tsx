import { useState } from 'react';

import { Column, Input } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Camera, QrScannerProps } from '@/shared/device/adapters/camera';

/** Takes a code's text from an input; submitting the input scans it. */
function FakeQrScanner({ onScan }: QrScannerProps) {
  const [text, setText] = useState('');
  return (
    <Column style={{ padding: spacing.lg }}>
      <Input
        label="QR text"
        placeholder="Type a code's text, then press Enter"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onScan(text)}
      />
    </Column>
  );
}

export class FakeCamera implements Camera {
  hasOpenedSettings = false;
  QrScanner = FakeQrScanner;

  constructor(public isPermissionGranted = true) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openPermissionSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
