import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

export type DocumentName = 'discharge-summary' | 'statement' | 'wristband';
type DocumentAction = 'print' | 'share';

/** Fetches the document anew each time: it is never cached, and the server audits the request. */
export function useDocumentAction(visitId: string) {
  const { api } = useSession();
  const { fileSharing, printer } = useDevice();
  return useMutation({
    mutationFn: async ({ name, action }: { name: DocumentName; action: DocumentAction }) => {
      const url = `/visits/${visitId}/documents/${name}`;
      const { data: document } = await api.get<Schemas['Document']>(url);
      return action === 'print'
        ? printer.printDocument(document)
        : fileSharing.sharePdf(document.file_name, document);
    },
  });
}
