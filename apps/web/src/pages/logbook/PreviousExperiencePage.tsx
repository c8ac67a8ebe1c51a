import type { LogTotals } from '@downroute/aviation';
import {
  createPreviousExperienceValues,
  previousExperienceSchema,
  useActionForm,
  usePreviousExperience,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { Card, ErrorState, Form, FormField, Grid, Page, showToast, Skeleton } from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const TOTALS_PATH = '/logbook?view=totals';

const FIELD_ROWS = [
  [{ name: 'blockMin', label: 'Total time', placeholder: 'h:mm', hint: 'For example 1250:30, or 1250.5' }],
  [
    { name: 'picMin', label: 'PIC', placeholder: 'h:mm' },
    { name: 'copilotMin', label: 'Co-pilot', placeholder: 'h:mm' },
    { name: 'dualMin', label: 'Dual', placeholder: 'h:mm' },
    { name: 'nightMin', label: 'Night', placeholder: 'h:mm' },
  ],
  [
    { name: 'landingsDay', label: 'Day landings', placeholder: '0' },
    { name: 'landingsNight', label: 'Night landings', placeholder: '0' },
  ],
] as const;

function ExperienceForm({
  totals,
  onSave,
}: {
  totals: LogTotals;
  onSave: (totals: LogTotals) => Promise<void>;
}): ReactElement {
  const form = useActionForm(previousExperienceSchema, createPreviousExperienceValues(totals), onSave);
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);

  function finishEditing(): void {
    showToast('Totals brought forward');
    closeEditor(TOTALS_PATH);
  }

  return (
    <Form form={form} submitLabel="Save totals" onSuccess={finishEditing}>
      <Card>
        {FIELD_ROWS.map((fields) => (
          <Grid key={fields[0].name} minimumWidth={140}>
            {fields.map((field) => (
              <FormField key={field.name} control={form.control} font="mono" autoComplete="off" {...field} />
            ))}
          </Grid>
        ))}
      </Card>
    </Form>
  );
}

export function PreviousExperiencePage(): ReactElement {
  const { value, isLoaded, loadError, refetch, update } = usePreviousExperience();
  const placeholder = loadError ? (
    <ErrorState title="Can't load your totals" error={loadError} onRetry={refetch} />
  ) : (
    <Skeleton cardCount={1} />
  );
  return (
    <Page
      title="Previous experience"
      subtitle="The last totals of your earlier logbook open page 1, and count towards every total after it."
      backTo={TOTALS_PATH}
      isNarrow
    >
      {isLoaded ? <ExperienceForm totals={value} onSave={update} /> : placeholder}
    </Page>
  );
}
