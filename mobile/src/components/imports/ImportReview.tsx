import { createImport, type ImportPreview } from '@evenhouse/core/contracts/imports';
import { useState, type ReactElement } from 'react';
import { isRefusal } from '../../api/client';
import { useImportPreview, useImportProgress } from '../../api/importsApi';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { useAppNavigation } from '../../navigation';
import { errorMessage } from '../../services/errorMessage';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { toast } from '../ui/toast';
import { FileQuestions } from './FileQuestions';
import { everyoneIn, previewQuery, removesVanished, type ImportChoices } from './importChoices';
import { PeopleMatches } from './PeopleMatches';
import type { PickedFile } from './pickLedgerFile';
import { RowLists } from './RowLists';

const UNDECIDED: ImportChoices = { rates: {}, skipUnreadable: false };

function actionOf(
  preview: ImportPreview,
  choices: ImportChoices,
): 'start' | 'apply' | 'nothingNew' {
  if (preview.newRows.length > 0) return 'start';
  return preview.vanishedRows.length > 0 && removesVanished(preview, choices)
    ? 'apply'
    : 'nothingNew';
}

export function ImportReview({
  file,
  onChangeFile,
}: {
  file: PickedFile;
  onChangeFile: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const [choices, setChoices] = useState(UNDECIDED);
  const { preview, error, isCurrent, retry } = useImportPreview(file.bytes, previewQuery(choices));
  const importing = useApiMutation(createImport);
  const progress = useImportProgress(file.id);
  const leave = useLeaveGuard(choices !== UNDECIDED);

  const choose = (changes: Partial<ImportChoices>): void => {
    if (importing.isPending) return;
    importing.reset();
    setChoices({ ...choices, ...changes });
  };

  const start = (shown: ImportPreview): void => {
    const query = {
      ...previewQuery({ ...choices, people: everyoneIn(shown).map(({ match }) => match) }),
      clientId: file.id,
      skipUnreadable: String(choices.skipUnreadable),
      removeVanished:
        shown.vanishedRows.length > 0 ? String(removesVanished(shown, choices)) : undefined,
    };
    importing.mutate(
      { body: file.bytes, query },
      {
        onSuccess: ({ addedCount }) => {
          toast({ message: t('imports.done', { count: addedCount }) });
          leave(() => navigation.replace('Balances'));
        },
        onError: (failure) => isRefusal(failure) && retry(),
      },
    );
  };

  const footer = preview && (
    <>
      <Notice message={importing.error && errorMessage(importing.error)} />
      {importing.isPending && <ProgressBar label={t('imports.progress')} value={progress} />}
      <Button
        label={t(`imports.${actionOf(preview, choices)}`, { count: preview.newRows.length })}
        disabled={!isCurrent || !!error || actionOf(preview, choices) === 'nothingNew'}
        loading={importing.isPending}
        onPress={() => start(preview)}
      />
    </>
  );

  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Group
        note={preview?.heldCount ? t('imports.heldCount', { count: preview.heldCount }) : undefined}
      >
        <Row
          icon="document-text-outline"
          title={file.name}
          subtitle={preview && t('imports.newCount', { count: preview.newRows.length })}
          action={
            <Button
              compact
              variant="tinted"
              label={t('imports.change')}
              disabled={importing.isPending}
              onPress={onChangeFile}
            />
          }
        />
      </Group>
      {error ? (
        <Notice
          message={errorMessage(error)}
          action={isRefusal(error) ? undefined : { label: t('common.retry'), onPress: retry }}
        />
      ) : (
        !preview && <Skeleton />
      )}
      {preview && (
        <>
          <FileQuestions preview={preview} choices={choices} choose={choose} />
          <PeopleMatches preview={preview} choices={choices} choose={choose} />
          <RowLists preview={preview} choices={choices} choose={choose} />
        </>
      )}
    </Screen>
  );
}
