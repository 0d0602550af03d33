import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent, Screen } from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';

import { useOtCase, type OtCase } from '../services/otCases';

interface OtCaseFormScreenProps {
  title: string;
  children: (otCase: OtCase) => ReactNode;
}

/** A Screen that loads the case named by the route's `otCaseId`. */
export function OtCaseFormScreen({ title, children }: OtCaseFormScreenProps) {
  const { otCaseId } = useLocalSearchParams<{ otCaseId: string }>();
  const caseQuery = useOtCase(otCaseId);
  return (
    <Screen
      title={title}
      subtitle={joinDetails(caseQuery.data?.procedure, caseQuery.data?.surgeon_name)}
    >
      <QueryContent query={caseQuery}>{children}</QueryContent>
    </Screen>
  );
}
