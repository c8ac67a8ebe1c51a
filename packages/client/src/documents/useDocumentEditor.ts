import { DOCUMENT_TYPES, getDocumentName } from '@downroute/aviation';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useActionForm, type ActionForm } from '../account/actionForm';
import { useClient } from '../ClientProvider';
import { setFormValues } from '../forms/changeValues';
import { isStorableDate } from '../roster/dates';
import type { DocumentRecord } from './hooks';
import { uploadDocumentPhoto, type PhotoStore } from './photoStore';

const optionalDate = z.string().refine((date) => date === '' || isStorableDate(date), 'Check the year.');

const documentSchema = z
  .object({
    type: z.enum(DOCUMENT_TYPES),
    title: z.string().trim().max(120, 'Use at most 120 characters.'),
    number: z.string().trim().max(60, 'Use at most 60 characters.'),
    issueDate: optionalDate,
    hasExpiry: z.boolean(),
    expiryDate: z.string(),
    /** The photo that the server holds. */
    photoId: z.string().nullable(),
    /** A chosen photo that replaces it on saving. */
    newPhotoUri: z.string().nullable(),
  })
  .superRefine(({ hasExpiry, issueDate, expiryDate }, context) => {
    const reject = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['expiryDate'], message });
    if (!hasExpiry) return;
    if (expiryDate === '') reject('Choose the expiry date.');
    else if (!isStorableDate(expiryDate)) reject('Check the year.');
    else if (expiryDate < issueDate) reject("The expiry date can't be before the issue date.");
  });

export type DocumentValues = z.input<typeof documentSchema>;

interface EditorOptions {
  /** The document to edit. Only its value at the first render counts. */
  document?: DocumentRecord;
  photoStore: PhotoStore;
  onSaved: (document: DocumentRecord) => void;
}

export interface DocumentEditor {
  form: ActionForm<typeof documentSchema>;
  values: DocumentValues;
  changeValues: (changes: Partial<DocumentValues>) => void;
  /** True if the last submit failed at the photo. The form keeps its values, and submitting again retries. */
  hasUploadFailed: boolean;
}

function createValues(document: DocumentRecord | undefined): DocumentValues {
  return {
    type: document?.type ?? 'medical',
    title: document?.title ?? '',
    number: document?.number ?? '',
    issueDate: document?.issueDate ?? '',
    hasExpiry: document?.expiryDate !== null,
    expiryDate: document?.expiryDate ?? '',
    photoId: document?.photoId ?? null,
    newPhotoUri: null,
  };
}

export function useDocumentEditor({ document, photoStore, onSaved }: EditorOptions): DocumentEditor {
  const client = useClient();
  const [identity] = useState(() => ({
    id: document?.id ?? client.createId(),
    version: document?.version ?? null,
  }));
  const [hasUploadFailed, setHasUploadFailed] = useState(false);
  const form = useActionForm(documentSchema, createValues(document), saveValues);
  const values = useWatch({ control: form.control }) as DocumentValues;

  async function uploadChosenPhoto(uri: string): Promise<string> {
    try {
      return await uploadDocumentPhoto(client, photoStore, uri);
    } catch (error) {
      setHasUploadFailed(true);
      throw error;
    }
  }

  async function saveValues({ hasExpiry, newPhotoUri, ...fields }: DocumentValues): Promise<void> {
    setHasUploadFailed(false);
    const record = {
      ...fields,
      ...identity,
      issueDate: fields.issueDate || null,
      expiryDate: hasExpiry ? fields.expiryDate : null,
      photoId: newPhotoUri ? await uploadChosenPhoto(newPhotoUri) : fields.photoId,
      photoUrl: null,
    };
    await client.saveRecord('document', record, getDocumentName(record));
    onSaved(record);
  }

  function changeValues(changes: Partial<DocumentValues>): void {
    setHasUploadFailed(false);
    form.clearErrors('root');
    setFormValues(form, changes);
  }

  const formError = hasUploadFailed ? `The photo was not uploaded. ${form.formError ?? ''}` : form.formError;
  return { form: { ...form, formError }, values, changeValues, hasUploadFailed };
}
