import { useState, type ReactElement } from 'react';
import { EarlierImports } from '../../components/imports/EarlierImports';
import { ImportReview } from '../../components/imports/ImportReview';
import { pickLedgerFile, type PickedFile } from '../../components/imports/pickLedgerFile';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { toastError } from '../../components/ui/toast';
import { useHouse } from '../../hooks/useHouse';
import { t } from '../../locales';

export function ImportScreen(): ReactElement {
  const { isAdmin } = useHouse();
  const [file, setFile] = useState<PickedFile | null>(null);
  const pick = (): Promise<void> =>
    pickLedgerFile().then((picked) => setFile(picked ?? file), toastError);

  if (file) return <ImportReview key={file.id} file={file} onChangeFile={pick} />;
  return (
    <Screen title={t('imports.title')}>
      <EmptyState
        icon="cloud-upload-outline"
        title={t('imports.introTitle')}
        message={t(isAdmin ? 'imports.intro' : 'errors.admin_only')}
        action={isAdmin ? { label: t('imports.pick'), onPress: pick } : undefined}
      />
      {isAdmin && <EarlierImports />}
    </Screen>
  );
}
