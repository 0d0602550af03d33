import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { createThemedStyles, useColors } from '@/constants/theme';
import { radius, spacing } from '@/constants/tokens';
import type { QrScannerProps } from '@/shared/device/adapters/camera';
import { useDevice } from '@/shared/device/DeviceContext';

const FRAME_SIZE = 280;

/** The camera's picture with an aiming frame and a torch button. */
export function Viewfinder(scannerProps: Omit<QrScannerProps, 'isTorchOn'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { QrScanner } = useDevice().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <QrScanner isTorchOn={isTorchOn} {...scannerProps} />
      <View aria-hidden style={styles.frame}>
        <Scan size={FRAME_SIZE} strokeWidth={0.35} color={colors.onPanel} />
      </View>
      <View style={styles.torchButton}>
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  torchButton: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
}));
