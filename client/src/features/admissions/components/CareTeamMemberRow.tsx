import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Badge, IconButton, ListRow } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatMobile, joinDetails } from '@/shared/formatting/text';

interface CareTeamMemberRowProps {
  member: Schemas['CareTeamMember'];
  isPrimaryDoctor: boolean;
}

export function CareTeamMemberRow({ member, isPrimaryDoctor }: CareTeamMemberRowProps) {
  const { t } = useTranslation();
  const { active, mobile, name, role } = member;
  return (
    <ListRow
      icon={isPrimaryDoctor ? Stethoscope : HeartPulse}
      title={name}
      subtitle={joinDetails(
        isPrimaryDoctor ? t('admissions.careTeam.primaryDoctor') : t(`common.roles.${role}`),
        active && mobile && formatMobile(mobile),
      )}
      trailing={
        active ? (
          mobile && <CallButton name={name} mobile={mobile} />
        ) : (
          <Badge label={t('admissions.careTeam.deactivated')} />
        )
      }
    />
  );
}

function CallButton({ name, mobile }: { name: string; mobile: string }) {
  const { t } = useTranslation();
  // `openURL` rejects on a device without a dialler, such as a Wi-Fi tablet.
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <Badge tone="warning" label={t('admissions.careTeam.callFailed')} />;
  }
  return (
    <IconButton
      icon={Phone}
      label={t('admissions.careTeam.call', { name })}
      onPress={() => Linking.openURL(`tel:+91${mobile}`).catch(() => setHasFailed(true))}
    />
  );
}
