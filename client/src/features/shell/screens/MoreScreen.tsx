import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hospital from 'lucide-react-native/icons/hospital';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow, ScreenBody, Section } from '@/components/ui';
import { useFacility } from '@/shared/session/FacilityContext';

import { TabScreen } from '../components/TabScreen';

const ADMINISTRATION_LINKS = [
  { name: 'reports', href: '/reports', icon: ChartColumn, permission: 'view_reports' },
  { name: 'staff', href: '/staff', icon: Users, permission: 'manage_staff' },
  { name: 'setup', href: '/setup', icon: Hospital, permission: 'manage_setup' },
  { name: 'auditLog', href: '/audit-log', icon: ScrollText, permission: 'view_audit_log' },
] as const;

const ACCOUNT_LINKS = [
  { name: 'syncQueue', href: '/sync-queue', icon: CloudUpload, permission: 'write_chart' },
  { name: 'settings', href: '/settings', icon: Settings, permission: 'view_facility' },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const facility = useFacility();
  return (
    <TabScreen title={t('shell.tabs.more')}>
      <ScreenBody>
        <ListGroup>
          <ListRow
            icon={User}
            title={facility.staff_name}
            subtitle={`${facility.name}, ${facility.city}`}
            trailing={<Badge tone="info" label={t(`common.roles.${facility.role}`)} />}
          />
        </ListGroup>
        <LinkSection title={t('shell.more.administration')} links={ADMINISTRATION_LINKS} />
        <LinkSection title={t('shell.more.account')} links={ACCOUNT_LINKS} />
      </ScreenBody>
    </TabScreen>
  );
}

interface LinkSectionProps {
  title: string;
  links: typeof ADMINISTRATION_LINKS | typeof ACCOUNT_LINKS;
}

function LinkSection({ title, links }: LinkSectionProps) {
  const { t } = useTranslation();
  const { permissions } = useFacility();
  const allowedLinks = links.filter((link) => permissions.includes(link.permission));
  if (allowedLinks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <ListGroup>
        {allowedLinks.map(({ name, href, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`shell.more.${name}`)}
            subtitle={t(`shell.more.${name}Hint`)}
            onPress={() => router.push(href)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
