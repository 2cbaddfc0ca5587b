import type { ReactElement } from 'react';
import { useLedgerExport } from '../../hooks/useLedgerExport';
import { t } from '../../locales';
import { Row } from '../ui/Row';

export function ExportRow(): ReactElement {
  const { start, running } = useLedgerExport();
  return (
    <Row
      icon="document-text-outline"
      title={t('houses.info.export')}
      subtitle={t('houses.info.exportHint')}
      disabled={running}
      onPress={start}
    />
  );
}
