import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ListGroup, ListRow, Screen, ScreenBody, Section } from '@/components/ui';
import { LockTimeoutCard } from '@/features/appLock/components/LockTimeoutCard';
import { LinkMobileRow } from '@/features/auth/components/LinkMobileRow';
import { ProfileRow } from '@/features/facilities/components/ProfileRow';
import { useCurrentUser } from '@/features/facilities/services/currentUser';
import { useConfirmedSignOut } from '@/features/offline/services/useConfirmedSignOut';
import { formatDateTime } from '@/shared/formatting/time';
import { useFacility } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';
import { getSessionExpiry } from '@/shared/session/useSessionTimeout';

import { LanguageCard } from '../components/LanguageCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  const { session } = useSession();
  const { data: user } = useCurrentUser();
  const confirmSignOut = useConfirmedSignOut();

  return (
    <Screen title={t('settings.title')}>
      <ScreenBody>
        <Section title={t('settings.account')}>
          <ListGroup>
            <ProfileRow user={user} />
            {user?.mobile === null && <LinkMobileRow />}
            <ListRow
              icon={Hospital}
              title={t('settings.switchFacility')}
              subtitle={facility.name}
              onPress={() => router.push('/facilities')}
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.thisPhone')}>
          <LanguageCard />
          <LockTimeoutCard />
        </Section>
        <Button icon={LogOut} label={t('offline.signOut.action')} onPress={confirmSignOut} />
        {session && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('settings.sessionEnds', {
              time: formatDateTime(
                getSessionExpiry(session, facility.settings.session_timeout_hours),
              ),
            })}
          </AppText>
        )}
      </ScreenBody>
    </Screen>
  );
}
