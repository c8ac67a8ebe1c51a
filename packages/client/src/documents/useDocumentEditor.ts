import { DOCUMENT_TYPES, getDocumentName } from '@downroute/aviation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getErrorMessage } from '../api/errors';
import { useClient } from '../ClientProvider';
import { setServerErrors } from '../forms/serverErrors';
import type { DocumentRecord } from './hooks';

const documentSchema = z
  .object({
    type: z.enum(DOCUMENT_TYPES),
    title: z.string().trim().max(120, 'Use at most 120 characters.'),
    number: z.string().trim().max(60, 'Use at most 60 characters.'),
    issueDate: z.string(),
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
    else if (expiryDate < issueDate) reject("The expiry date can't be before the issue date.");
  });

export type DocumentValues = z.input<typeof documentSchema>;

interface EditorOptions {
  /** The document to edit. Only its value at the first render counts. */
  document?: DocumentRecord;
  /** Uploads the photo at `uri` with `uploadPhoto`, and resolves with its id. */
  uploadNewPhoto: (uri: string) => Promise<string>;
  onSaved: (document: DocumentRecord) => void;
}

export interface DocumentEditor {
  form: UseFormReturn<DocumentValues>;
  values: DocumentValues;
  changeValues: (changes: Partial<DocumentValues>) => void;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  formError: string | undefined;
  /** True if the last submit failed at the photo. The form keeps its values, and `submit` tries again. */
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

export function useDocumentEditor({ document, uploadNewPhoto, onSaved }: EditorOptions): DocumentEditor {
  const client = useClient();
  const [identity] = useState(() => ({
    id: document?.id ?? client.createId(),
    version: document?.version ?? null,
  }));
  const form = useForm({ resolver: zodResolver(documentSchema), defaultValues: createValues(document) });
  const values = useWatch({ control: form.control }) as DocumentValues;
  const { errors, isSubmitted, isSubmitting } = form.formState;

  function changeValues(changes: Partial<DocumentValues>): void {
    for (const [field, value] of Object.entries(changes))
      form.setValue(field as keyof DocumentValues, value, { shouldDirty: true });
    form.clearErrors('root');
    if (isSubmitted) void form.trigger();
  }

  const submit = form.handleSubmit(
    async ({ hasExpiry, issueDate, expiryDate, photoId: storedPhotoId, newPhotoUri, ...fields }) => {
      let photoId = storedPhotoId;
      try {
        if (newPhotoUri) photoId = await uploadNewPhoto(newPhotoUri);
      } catch (error) {
        form.setError('root', {
          type: 'upload',
          message: `The photo was not uploaded. ${getErrorMessage(error)}`,
        });
        return;
      }
      const record = {
        ...fields,
        ...identity,
        issueDate: issueDate || null,
        expiryDate: hasExpiry ? expiryDate : null,
        photoId,
        photoUrl: null,
      };
      await client.saveRecord('document', record, getDocumentName(record)).then(
        () => onSaved(record),
        (error) => setServerErrors(form, error),
      );
    },
  );

  return {
    form,
    values,
    changeValues,
    submit: () => submit(),
    isSubmitting,
    formError: errors.root?.message,
    hasUploadFailed: errors.root?.type === 'upload',
  };
}
