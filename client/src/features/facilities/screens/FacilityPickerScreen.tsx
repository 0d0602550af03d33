import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenFooter,
} from '@/components/ui';
import { AccessErrorNotice } from '@/features/auth/components/AccessErrorNotice';
import { LinkMobileRow } from '@/features/auth/components/LinkMobileRow';
import { UnsentEntryNotices } from '@/features/offline/components/UnsentEntryNotices';
import { useConfirmedSignOut } from '@/features/offline/services/useConfirmedSignOut';
import { formatMobile } from '@/shared/formatting/text';
import { useSession } from '@/shared/session/SessionProvider';

import { FacilityList } from '../components/FacilityList';
import { ProfileRow } from '../components/ProfileRow';
import { useCurrentUser } from '../services/currentUser';
import { useFacilities } from '../services/facilities';

export function FacilityPickerScreen() {
  const { t } = useTranslation();
  const { session } = useSession();
  const confirmSignOut = useConfirmedSignOut();
  const [isWaitingForInvite, setIsWaitingForInvite] = useState(false);
  const facilitiesQuery = useFacilities({ isPolling: isWaitingForInvite });
  const { data: user } = useCurrentUser();
  const isEmpty = facilitiesQuery.data?.length === 0;
  const isMobileMissing = user?.mobile === null;

  function waitForInvite() {
    // An invite names a mobile, so it cannot reach an organisation account without one.
    if (isMobileMissing) {
      router.push('/link-mobile');
    } else {
      setIsWaitingForInvite(true);
    }
  }

  const emptyState = isWaitingForInvite ? (
    <EmptyState
      icon={Hourglass}
      title={t('facilities.picker.waitingTitle')}
      message={t('facilities.picker.waitingMessage', { mobile: formatMobile(user?.mobile ?? '') })}
    />
  ) : (
    <EmptyState
      icon={Hospital}
      title={t('facilities.picker.emptyTitle')}
      message={t('facilities.picker.emptyMessage')}
    />
  );

  return (
    <Screen
      title={t('facilities.picker.title')}
      hasBackButton={!!session?.facilityId}
      actions={
        <IconButton icon={LogOut} label={t('offline.signOut.action')} onPress={confirmSignOut} />
      }
    >
      <ScreenBody onRefresh={facilitiesQuery.refetch}>
        <AccessErrorNotice />
        <UnsentEntryNotices />
        {user && (
          <ListGroup>
            <ProfileRow user={user} />
            {isMobileMissing && <LinkMobileRow />}
          </ListGroup>
        )}
        <QueryContent isInline query={facilitiesQuery}>
          {(facilities) => (isEmpty ? emptyState : <FacilityList facilities={facilities} />)}
        </QueryContent>
      </ScreenBody>
      {facilitiesQuery.data && (
        <ScreenFooter>
          <Button
            variant={isEmpty && !isWaitingForInvite ? 'accent' : 'secondary'}
            icon={Plus}
            label={t('facilities.create.title')}
            onPress={() =>
              router.push(user?.name ? '/facilities/new' : '/profile?next=create-facility')
            }
          />
          {isEmpty && !isWaitingForInvite && (
            <Button label={t('facilities.picker.waitForInvite')} onPress={waitForInvite} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
