import { ListRow } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useExportData } from '@/hooks/useExportData';
import { getErrorWording } from '@/lib/api/errorWording';

export function ExportRow() {
  const showToast = useToast();
  const { mutate: exportData, isPending } = useExportData();
  const showError = (error: Error) => showToast(getErrorWording(error).message, 'error');
  return (
    <ListRow
      icon="download"
      label="Export my data"
      isLoading={isPending}
      onPress={() => exportData(undefined, { onError: showError })}
    />
  );
}
