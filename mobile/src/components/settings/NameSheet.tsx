import { memberNameSchema } from '@evenhouse/core/contracts/members';
import type { ReactElement } from 'react';
import { useForm } from '../../hooks/useForm';
import { confirmDiscard } from '../../hooks/useLeaveGuard';
import { t } from '../../locales';
import { NameField } from '../auth/credentialFields';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

interface NameSheetProps {
  title: string;
  hint: string;
  name?: string;
  onSave: (body: { displayName: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a person's name: the user's own, or a name-only member's. */
export function NameSheet({
  title,
  hint,
  name = '',
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const form = useForm({
    initial: { displayName: name },
    schema: memberNameSchema,
    onSubmit: (body) => onSave(body).then(onClose),
  });
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />}
    >
      <NameField
        autoFocus
        hint={hint}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      <Notice message={form.error} />
    </Sheet>
  );
}
