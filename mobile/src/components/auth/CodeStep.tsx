import { codeAnswerSchema, type CodeAnswer } from '@evenhouse/core/contracts/auth';
import type { ReactElement } from 'react';
import type { SentCode } from '../../api/authApi';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { MailedCodeField } from './MailedCodeField';

interface CodeStepProps {
  sent: SentCode;
  onAnswer: (answer: CodeAnswer) => Promise<unknown>;
  onResend?: () => Promise<unknown>;
  onStartOver: () => void;
}

/** Takes the place of a form whose request now waits for its mailed code. */
export function CodeStep({ sent, onAnswer, onResend, onStartOver }: CodeStepProps): ReactElement {
  const form = useForm({
    initial: { code: '' },
    schema: codeAnswerSchema,
    toInput: ({ code }) => ({ challengeId: sent.challengeId, code }),
    onSubmit: onAnswer,
  });
  return (
    <Screen title={t('auth.code.title')}>
      <Group form>
        <MailedCodeField
          email={sent.email}
          onComplete={form.submit}
          onResend={onResend}
          {...form.field('code')}
        />
      </Group>
      <Notice message={form.error} />
      <Button label={t('auth.code.confirm')} loading={form.submitting} onPress={form.submit} />
      <Button variant="plain" label={t('auth.code.otherAddress')} onPress={onStartOver} />
    </Screen>
  );
}
