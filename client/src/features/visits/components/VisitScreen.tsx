import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent, Screen } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';

import { useVisit } from '../services/visit';

interface VisitScreenProps {
  title: string;
  children: (visit: Schemas['Visit']) => ReactNode;
}

/** A Screen that loads the visit named by the route's `visitId`. */
export function VisitScreen({ title, children }: VisitScreenProps) {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  const visitQuery = useVisit(visitId);
  return (
    <Screen title={title}>
      <QueryContent query={visitQuery}>{children}</QueryContent>
    </Screen>
  );
}
