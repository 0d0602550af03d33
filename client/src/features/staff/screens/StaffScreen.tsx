import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipBar,
  EmptyState,
  QueryContent,
  Screen,
  ScreenFooter,
  ScreenList,
  SearchInput,
} from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

import { StaffRow } from '../components/StaffRow';
import { useStaff } from '../services/staff';
import {
  getStaffStatus,
  matchesStaffQuery,
  STAFF_STATUSES,
  type StaffStatus,
} from '../services/staffSearch';

type StatusFilter = StaffStatus | 'all';

const STATUS_FILTERS: StatusFilter[] = ['all', ...STAFF_STATUSES];

export function StaffScreen() {
  const { t } = useTranslation();
  const { name } = useFacility();
  const staffQuery = useStaff();
  return (
    <Screen title={t('shell.more.staff')} subtitle={name}>
      <QueryContent query={staffQuery}>
        {(members) => <StaffList members={members} onRefresh={staffQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface StaffListProps {
  members: Schemas['Staff'][];
  onRefresh: () => Promise<unknown>;
}

function StaffList({ members, onRefresh }: StaffListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const matches = members.filter((staff) => matchesStaffQuery(staff, query));

  function filterMatches(filter: StatusFilter) {
    return matches.filter((staff) => filter === 'all' || getStaffStatus(staff) === filter);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={t('staff.list.search')}
          placeholder={t('staff.list.searchPlaceholder')}
          onSearch={setQuery}
        />
      </View>
      <ChipBar>
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter}
            role="radio"
            label={t(`staff.list.filters.${filter}`, { count: filterMatches(filter).length })}
            isSelected={filter === statusFilter}
            onPress={() => setStatusFilter(filter)}
          />
        ))}
      </ChipBar>
      <ScreenList
        data={filterMatches(statusFilter)}
        keyExtractor={(staff) => staff.id}
        renderItem={({ item }) => <StaffRow staff={item} />}
        keyboardDismissMode="on-drag"
        onRefresh={onRefresh}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('staff.list.noMatchTitle')}
            message={t('staff.list.noMatchMessage')}
          />
        }
      />
      <ScreenFooter>
        <Button
          variant="accent"
          icon={UserPlus}
          label={t('staff.invite.title')}
          onPress={() => router.push('/staff/invite')}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
