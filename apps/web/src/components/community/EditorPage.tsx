import type { ComponentProps, ReactElement } from 'react';
import { useLocation } from 'react-router';

import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Form, Page } from '../ui';

type FormProps = ComponentProps<typeof Form>;

interface EditorPageProps extends Pick<FormProps, 'submitLabel' | 'children'> {
  title: string;
  subtitle?: string;
  /** Used unless the link to the editor named a `returnPath` in its state. */
  backTo: string;
  form: FormProps['form'] & { formState: { isDirty: boolean } };
}

/** A form that closes when it is saved, and asks before it discards changes. */
export function EditorPage({ title, subtitle, backTo, ...formProps }: EditorPageProps): ReactElement {
  const returnPath = (useLocation().state as { returnPath?: string } | null)?.returnPath ?? backTo;
  const leaveEditor = useDiscardConfirmation(formProps.form.formState.isDirty);
  return (
    <Page title={title} subtitle={subtitle} backTo={returnPath} isNarrow>
      <Form {...formProps} onSuccess={() => leaveEditor(returnPath)} />
    </Page>
  );
}
