import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';

import { useServices } from '@/contexts/ServicesContext';
import { getExportCsv } from '@/lib/api/profile';

/** Excel reads a CSV file as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Downloads every analysis as CSV, and offers the file in the system share sheet. */
export function useExportData() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareTextFile({
        fileName: `sectorline-${format(new Date(), 'yyyy-MM-dd')}.csv`,
        content: BYTE_ORDER_MARK + (await getExportCsv()),
        mimeType: 'text/csv',
      }),
  });
}
