import type { ReactElement } from 'react';
import type { Form } from '../../hooks/useForm';
import { t } from '../../locales';
import { Button } from './Button';
import { Notice } from './Notice';

interface FormFooterProps {
  form: Pick<Form<object>, 'error' | 'errors' | 'submitting' | 'submit'>;
  label?: string;
  disabled?: boolean;
}

/** A long form's main button. It also says when a field, perhaps out of view, stopped the save. */
export function FormFooter({
  form,
  label = t('common.save'),
  disabled,
}: FormFooterProps): ReactElement {
  const invalid = Object.values(form.errors).some(Boolean);
  return (
    <>
      <Notice message={form.error ?? (invalid ? t('errors.invalid_request') : null)} />
      <Button label={label} loading={form.submitting} disabled={disabled} onPress={form.submit} />
    </>
  );
}
