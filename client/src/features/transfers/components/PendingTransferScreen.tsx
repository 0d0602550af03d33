import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryContent, Screen } from '@/components/ui';

import { useTransfer, type Transfer } from '../services/transfers';

interface PendingTransferScreenProps {
  title: string;
  children: (transfer: Transfer) => ReactNode;
}

/** A Screen that loads the transfer named by the route's `transferId`. */
export function PendingTransferScreen({ title, children }: PendingTransferScreenProps) {
  const { transferId } = useLocalSearchParams<{ transferId: string }>();
  const transferQuery = useTransfer(transferId);
  return (
    <Screen title={title}>
      <QueryContent query={transferQuery}>{children}</QueryContent>
    </Screen>
  );
}
