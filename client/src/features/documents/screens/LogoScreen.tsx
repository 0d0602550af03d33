import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScreenBody,
  ScreenFooter,
  useToast,
} from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';
import { useDevice } from '@/shared/device/DeviceContext';

import { LetterheadPreview } from '../components/LetterheadPreview';
import { useLogo, useRemoveLogo, useUploadLogo } from '../services/logo';

export function LogoScreen() {
  const { t } = useTranslation();
  const logoQuery = useLogo();
  return (
    <Screen title={t('documents.logo.title')}>
      <QueryContent query={logoQuery}>
        {({ data_uri: logoUri }) => (
          <>
            <ScreenBody>
              <LetterheadPreview logoUri={logoUri} />
              <AppText color="textSecondary">{t('documents.logo.hint')}</AppText>
            </ScreenBody>
            <LogoFooter hasLogo={logoUri !== null} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function LogoFooter({ hasLogo }: { hasLogo: boolean }) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const showToast = useToast();
  const uploadLogo = useUploadLogo();
  const removeLogo = useRemoveLogo();
  const error = uploadLogo.error ?? (hasLogo ? removeLogo.error : null);

  function chooseLogo() {
    removeLogo.reset();
    uploadLogo.mutate(undefined, {
      onSuccess: (isUploaded) => isUploaded && showToast(t('documents.logo.saved')),
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await dialogs.confirmAction({
      title: t('documents.logo.removeTitle'),
      message: t('documents.logo.removeMessage'),
      confirmLabel: t('documents.logo.remove'),
    });
    if (isConfirmed) {
      uploadLogo.reset();
      removeLogo.mutate(undefined, { onSuccess: () => showToast(t('documents.logo.removed')) });
    }
  }

  return (
    <ScreenFooter>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Row>
        {hasLogo && (
          <Button
            label={t('documents.logo.remove')}
            isBusy={removeLogo.isPending}
            onPress={confirmRemoval}
          />
        )}
        <Button
          grow
          variant="accent"
          icon={ImagePlus}
          label={t(hasLogo ? 'documents.logo.replace' : 'documents.logo.choose')}
          isBusy={uploadLogo.isPending}
          onPress={chooseLogo}
        />
      </Row>
    </ScreenFooter>
  );
}
