import Constants from 'expo-constants';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ListGroup, ListRow, Screen, ScreenBody, Section } from '@/components/ui';
import { ProfileRow } from '@/features/facilities/components/ProfileRow';
import { useCurrentUser } from '@/features/facilities/services/currentUser';
import { useConfirmedSignOut } from '@/features/offline/services/useConfirmedSignOut';
import { useFacility } from '@/shared/session/FacilityContext';

export function SettingsScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  const { data: user } = useCurrentUser();
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScreenBody>
        <Section title={t('settings.account')}>
          <ListGroup>
            <ProfileRow user={user} />
            <ListRow
              icon={Hospital}
              title={t('settings.switchFacility')}
              subtitle={facility.name}
              onPress={() => router.push('/facilities')}
            />
          </ListGroup>
        </Section>
        <Button icon={LogOut} label={t('offline.signOut.action')} onPress={confirmSignOut} />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
