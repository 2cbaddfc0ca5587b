import { listImports, previewImportUndo, undoImport } from '@evenhouse/core/contracts/imports';
import { useState, type ReactElement } from 'react';
import { FILE_TIMEOUT_MS } from '../../api/client';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormerMemberConfirm } from '../../hooks/useFormerMemberConfirm';
import { useHouse } from '../../hooks/useHouse';
import { formatMoment, t } from '../../locales';
import { toneOf, useSignedMoney } from '../balances/netText';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Label } from '../ui/Label';
import { Loaded } from '../ui/Loaded';
import { MemberAvatar } from '../ui/MemberAvatar';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { toast, toastError } from '../ui/toast';

function UndoSheet({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
  const { nameOf } = useHouse();
  const signed = useSignedMoney();
  const params = { id };
  const outcome = useApiQuery(previewImportUndo, { params, timeoutMs: FILE_TIMEOUT_MS });
  const undoing = useApiMutation(undoImport);
  const confirming = useFormerMemberConfirm();

  const undo = async (): Promise<void> => {
    if (
      !(await confirming((query) =>
        undoing.mutateAsync({ params, query, timeoutMs: FILE_TIMEOUT_MS }),
      ))
    )
      return;
    onClose();
    toast({ message: t('imports.undone') });
  };

  return (
    <Sheet
      title={t('imports.undoTitle')}
      onClose={onClose}
      footer={
        <Button
          tone="danger"
          label={t('imports.undoConfirm')}
          disabled={!outcome.data}
          loading={undoing.isPending}
          onPress={() => undo().catch(toastError)}
        />
      }
    >
      <Label tone="muted">{t('imports.undoMessage')}</Label>
      <Loaded query={outcome}>
        {({ nets }) => (
          <Group>
            {nets.map(({ userId, beforeMinor, afterMinor }) => (
              <Row
                key={userId}
                leading={<MemberAvatar userId={userId} size={36} />}
                title={nameOf(userId)}
                value={signed(afterMinor)}
                valueTone={toneOf(afterMinor)}
                valueCaption={t('imports.undoNow', { net: signed(beforeMinor) })}
              />
            ))}
          </Group>
        )}
      </Loaded>
    </Sheet>
  );
}

export function EarlierImports(): ReactElement | null {
  const { nameOf } = useHouse();
  const imports = useApiQuery(listImports).data?.items ?? [];
  const [undoId, setUndoId] = useState<string | null>(null);
  if (imports.length === 0) return null;
  return (
    <>
      <Group label={t('imports.earlier')}>
        {imports.map(({ id, addedCount, createdAt, createdBy }) => (
          <Row
            key={id}
            title={t('imports.done', { count: addedCount })}
            subtitle={`${nameOf(createdBy)} · ${formatMoment(createdAt)}`}
            action={
              <Button
                compact
                variant="tinted"
                tone="danger"
                label={t('common.undo')}
                spokenLabel={t('imports.undoFor', { moment: formatMoment(createdAt) })}
                onPress={() => setUndoId(id)}
              />
            }
          />
        ))}
      </Group>
      {undoId && <UndoSheet id={undoId} onClose={() => setUndoId(null)} />}
    </>
  );
}
