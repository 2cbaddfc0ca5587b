import { exportLedger } from '@evenhouse/core/contracts/imports';
import { useMutation } from '@tanstack/react-query';
import { callApi } from '../api/client';
import { toastError } from '../components/ui/toast';
import { shareFile } from '../services/shareFile';
import { useHouse } from './useHouse';

/** Fetches the house's ledger as CSV and offers it through the share sheet or as a download. */
export function useLedgerExport(): { start: () => void; running: boolean } {
  const { house, today } = useHouse();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const csv = await callApi(exportLedger, { params: { houseId: house.id } });
      // Decoding the answer drops the byte order mark, by which Excel knows UTF-8.
      await shareFile({
        name: `${house.name} ${today}.csv`,
        mimeType: 'text/csv',
        content: csv.replace(/^\ufeff?/, '\ufeff'),
      });
    },
    onError: toastError,
  });
  return { start: () => mutate(), running: isPending };
}
