import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components/ui';
import type { Permission } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

/** Gates a route, so that a deep link cannot open a screen that the role's menus hide. */
export function withPermission(permission: Permission, GatedScreen: ComponentType): ComponentType {
  return function PermissionGate() {
    const { t } = useTranslation();
    const isAllowed = usePermission(permission);
    if (isAllowed) {
      return <GatedScreen />;
    }
    return (
      <Screen title={t('shell.forbidden.header')}>
        <EmptyState
          icon={Lock}
          title={t('shell.forbidden.title')}
          message={t('errorCodes.permission_denied')}
        />
      </Screen>
    );
  };
}
