import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useServerNow } from '@/shared/serverClock';
import { useFacility } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';
import { getSessionExpiry } from '@/shared/session/useSessionTimeout';

const WARNING_MINUTES = 10;

/** The timeout closes every open form, so the user is told in time to save. */
export function SessionExpiryNotice() {
  const { t } = useTranslation();
  const now = useServerNow();
  const { session } = useSession();
  const { session_timeout_hours } = useFacility().settings;
  const expiresAt = session && getSessionExpiry(session, session_timeout_hours);
  if (!expiresAt || differenceInMinutes(expiresAt, now) >= WARNING_MINUTES) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Notice tone="warning" message={t('auth.expiryWarning', { time: expiresAt.toISOString() })} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
