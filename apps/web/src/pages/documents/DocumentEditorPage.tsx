import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@downroute/aviation';
import {
  deleteDocument,
  DOCUMENT_TITLE_EXAMPLES,
  type DocumentEditor,
  type DocumentRecord,
  formatExpiryHint,
  useClient,
  useDocumentEditor,
  useHomeBaseDate,
  useOpenedDocument,
  useRecordWrites,
  useSyncStatus,
} from '@downroute/client';
import type { ReactElement } from 'react';
import { IoIdCardOutline, IoTrashOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { PhotoField } from '../../components/documents/PhotoField';
import {
  Button,
  Card,
  Checkbox,
  Choice,
  EmptyState,
  Field,
  Form,
  FormField,
  Grid,
  Notice,
  Page,
  showErrorToast,
  showToast,
  Skeleton,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { photoStore } from '../../services/photoStore';

const LIST_PATH = '/documents';
const TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({ value: type, label: DOCUMENT_TYPE_LABELS[type] }));
/** Limits the year of a date input to four digits. */
const DATE_INPUT = { type: 'date', max: '9999-12-31' };

function DocumentFields({
  editor: { form, values, changeValues },
}: {
  editor: DocumentEditor;
}): ReactElement {
  const today = useHomeBaseDate();
  return (
    <Card>
      <Field label="Type">
        <Choice
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={(type) => changeValues({ type })}
        />
      </Field>
      <FormField
        control={form.control}
        name="title"
        label="Name"
        placeholder={DOCUMENT_TITLE_EXAMPLES[values.type]}
      />
      <FormField control={form.control} name="number" label="Number" autoComplete="off" spellCheck={false} />
      <Grid minimumWidth={180}>
        <FormField control={form.control} name="issueDate" label="Issue date" {...DATE_INPUT} />
        {values.hasExpiry && (
          <FormField
            control={form.control}
            name="expiryDate"
            label="Expiry date"
            hint={formatExpiryHint(values.expiryDate, today)}
            {...DATE_INPUT}
          />
        )}
      </Grid>
      <Checkbox
        label="Does not expire"
        value={!values.hasExpiry}
        onChange={(isPermanent) => changeValues({ hasExpiry: !isPermanent })}
      />
    </Card>
  );
}

function DocumentForm({ document }: { document?: DocumentRecord }): ReactElement {
  const client = useClient();
  const editor = useDocumentEditor({
    document,
    photoStore,
    onSaved: () => {
      showToast('Document saved');
      closeEditor(LIST_PATH);
    },
  });
  const closeEditor = useDiscardConfirmation(editor.form.formState.isDirty);
  const writeError = useRecordWrites('document').get(document?.id ?? '')?.error;

  async function deleteAndClose(record: DocumentRecord): Promise<void> {
    const undoDeletion = await deleteDocument(client, record);
    showToast('Document deleted', { label: 'Undo', onClick: () => undoDeletion().catch(showErrorToast) });
    closeEditor(LIST_PATH);
  }

  return (
    <Page
      title={document ? 'Document' : 'New document'}
      backTo={LIST_PATH}
      actions={
        document && (
          <Button
            label="Delete document"
            icon={IoTrashOutline}
            variant="danger"
            onClick={() => deleteAndClose(document).catch(showErrorToast)}
          />
        )
      }
    >
      {writeError && (
        <Notice
          tone="error"
          title="Your last change needs review"
          message={writeError.message}
          action={<Button label="Review" variant="text" to="/unsent-changes" />}
        />
      )}
      <Form form={editor.form} submitLabel={editor.hasUploadFailed ? 'Retry' : 'Save document'}>
        <Grid>
          <DocumentFields editor={editor} />
          <PhotoField editor={editor} />
        </Grid>
      </Form>
    </Page>
  );
}

function DocumentLoader({ id }: { id: string | undefined }): ReactElement {
  const document = useOpenedDocument(id);
  const { isSyncing } = useSyncStatus();
  if (document || !id) return <DocumentForm document={document} />;
  return (
    <Page title="Document" backTo={LIST_PATH}>
      {isSyncing ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={IoIdCardOutline}
          title="Document not found"
          message="It may have been deleted on another device."
        />
      )}
    </Page>
  );
}

export function DocumentEditorPage(): ReactElement {
  const { id } = useParams();
  return <DocumentLoader key={id} id={id} />;
}
