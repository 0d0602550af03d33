import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiQuery } from '@/shared/api/queryHooks';
import type { Page, Schemas } from '@/shared/api/types';
import { useSession } from '@/shared/session/SessionProvider';

import type { DateRange } from './dateRange';

export const REPORT_NAMES = ['encounters', 'transfers', 'revenue'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export interface ReportByName {
  encounters: Schemas['EncounterReport'];
  transfers: Schemas['TransferReport'];
  revenue: Schemas['RevenueReport'];
}

export interface RowByName {
  encounters: Schemas['EncounterReportRow'];
  transfers: Schemas['TransferReportRow'];
  revenue: Schemas['RevenueReportRow'];
}

export function useReport<Name extends ReportName>(name: Name, range: DateRange) {
  return useApiQuery<ReportByName[Name]>({
    queryKey: ['reports', name, range],
    url: `/reports/${name}`,
    params: range,
  });
}

export function useReportRows<Name extends ReportName>(name: Name, range: DateRange) {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: ['reports', name, range, 'rows'],
    queryFn: async ({ pageParam: afterId }) => {
      const params = { ...range, after_id: afterId };
      return (await api.get<Page<RowByName[Name]>>(`/reports/${name}/rows`, { params })).data;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => getNextAfterId(page),
    select: ({ pages }) => pages.flatMap((page) => page.results),
    enabled: useIsFocused(),
  });
}

/** The `after_id` of the next page, or undefined after the last page. */
export function getNextAfterId({ results, next }: Page<{ id: string }>): string | undefined {
  return next ? results[results.length - 1]?.id : undefined;
}
