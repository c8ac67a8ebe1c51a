import { DOCUMENT_TYPE_LABELS, DOCUMENT_TYPES } from '@downroute/aviation';
import {
  deleteDocument,
  DOCUMENT_TITLE_EXAMPLES,
  type DocumentRecord,
  formatExpiryHint,
  useClient,
  useDocumentEditor,
  useHomeBaseDate,
  useOpenedDocument,
  useRecordWrites,
  useSyncStatus,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DOCUMENT_TYPE_ICONS } from '../../components/documents/DocumentCard';
import { PhotoField } from '../../components/documents/PhotoField';
import {
  ChipGroup,
  DateField,
  EmptyState,
  Field,
  FormTextField,
  IconButton,
  ListGroup,
  Notice,
  Screen,
  showErrorToast,
  showToast,
  Skeleton,
  SplitColumns,
  SubmitButton,
  SwitchRow,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useReminderPermissionRequest } from '../../hooks/useReminderPermissionRequest';
import { useServices } from '../../services/context';

const TYPE_OPTIONS = DOCUMENT_TYPES.map((type) => ({
  value: type,
  label: DOCUMENT_TYPE_LABELS[type],
  icon: DOCUMENT_TYPE_ICONS[type],
}));

function DocumentForm({ document }: { document?: DocumentRecord }): ReactElement {
  const client = useClient();
  const navigation = useNavigation();
  const { photos } = useServices();
  const requestReminderPermission = useReminderPermissionRequest();
  const today = useHomeBaseDate();
  const editor = useDocumentEditor({
    document,
    photoStore: photos,
    onSaved: ({ expiryDate }) => {
      showToast('Document saved');
      closeEditor();
      if (expiryDate) requestReminderPermission().catch(showErrorToast);
    },
  });
  const { form, values, changeValues, hasUploadFailed } = editor;
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const writeError = useRecordWrites('document').get(document?.id ?? '')?.error;

  async function deleteAndClose(record: DocumentRecord): Promise<void> {
    const undoDeletion = await deleteDocument(client, record);
    showToast('Document deleted', { label: 'Undo', onPress: () => undoDeletion().catch(showErrorToast) });
    closeEditor();
  }

  return (
    <Screen
      title={document ? 'Document' : 'New document'}
      isWide
      actions={
        document && (
          <IconButton
            icon="trash-outline"
            label="Delete document"
            color={colors.danger}
            onPress={() => deleteAndClose(document).catch(showErrorToast)}
          />
        )
      }
      footer={<SubmitButton label={hasUploadFailed ? 'Retry' : 'Save document'} form={form} />}
    >
      {writeError && (
        <Notice
          tone="error"
          title="Your last change needs review"
          message={writeError.message}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      <SplitColumns
        first={
          <>
            <Field label="Type">
              <ChipGroup
                label="Type"
                wrap
                options={TYPE_OPTIONS}
                value={values.type}
                onChange={(type) => changeValues({ type })}
              />
            </Field>
            <FormTextField
              control={form.control}
              name="title"
              label="Name"
              placeholder={DOCUMENT_TITLE_EXAMPLES[values.type]}
            />
            <FormTextField
              control={form.control}
              name="number"
              label="Number"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <DateField
              label="Issue date"
              value={values.issueDate}
              onChange={(issueDate) => changeValues({ issueDate })}
              error={form.formState.errors.issueDate?.message}
            />
            {values.hasExpiry && (
              <DateField
                label="Expiry date"
                value={values.expiryDate}
                onChange={(expiryDate) => changeValues({ expiryDate })}
                hint={formatExpiryHint(values.expiryDate, today)}
                error={form.formState.errors.expiryDate?.message}
              />
            )}
            <ListGroup>
              <SwitchRow
                title="Does not expire"
                value={!values.hasExpiry}
                onChange={(isPermanent) => changeValues({ hasExpiry: !isPermanent })}
              />
            </ListGroup>
          </>
        }
        second={<PhotoField editor={editor} />}
      />
    </Screen>
  );
}

export function DocumentEditorScreen({
  route,
}: StaticScreenProps<{ id?: string } | undefined>): ReactElement {
  const id = route.params?.id;
  const document = useOpenedDocument(id);
  const { isSyncing } = useSyncStatus();
  if (document || !id) return <DocumentForm document={document} />;
  return (
    <Screen title="Document">
      {isSyncing ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="id-card-outline"
          title="Document not found"
          message="It may have been deleted on another device."
        />
      )}
    </Screen>
  );
}
