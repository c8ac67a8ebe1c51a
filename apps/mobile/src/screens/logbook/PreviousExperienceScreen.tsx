import type { LogTotals } from '@downroute/aviation';
import {
  createPreviousExperienceValues,
  previousExperienceSchema,
  useActionForm,
  usePreviousExperience,
} from '@downroute/client';
import type { ReactElement } from 'react';

import { LogbookGate } from '../../components/logbook/LogbookGate';
import {
  Card,
  Column,
  ErrorState,
  FormTextField,
  Row,
  Screen,
  showToast,
  Skeleton,
  SubmitButton,
  Text,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

const TITLE = 'Previous experience';
// The numeric keypads have no colon.
const HOURS_INPUT = {
  keyboardType: 'numbers-and-punctuation',
  placeholder: 'h:mm',
  autoCorrect: false,
} as const;
const COUNT_INPUT = { inputMode: 'numeric', placeholder: '0' } as const;

const FIELD_ROWS = [
  [{ name: 'blockMin', label: 'Total time', hint: 'For example 1250:30, or 1250.5', ...HOURS_INPUT }],
  [
    { name: 'picMin', label: 'PIC', ...HOURS_INPUT },
    { name: 'copilotMin', label: 'Co-pilot', ...HOURS_INPUT },
  ],
  [
    { name: 'dualMin', label: 'Dual', ...HOURS_INPUT },
    { name: 'nightMin', label: 'Night', ...HOURS_INPUT },
  ],
  [
    { name: 'landingsDay', label: 'Day landings', ...COUNT_INPUT },
    { name: 'landingsNight', label: 'Night landings', ...COUNT_INPUT },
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

  async function submit(): Promise<void> {
    if (!(await form.submit())) return;
    showToast('Totals brought forward');
    closeEditor();
  }

  return (
    <Screen title={TITLE} footer={<SubmitButton label="Save totals" form={{ ...form, submit }} />}>
      <Text variant="small">
        Enter the last totals of your earlier logbook. They open page 1 and count towards every total after
        it.
      </Text>
      <Card>
        {FIELD_ROWS.map((fields) => (
          <Row key={fields[0].name} align="flex-start" gap="md">
            {fields.map((field) => (
              <Column key={field.name} fill>
                <FormTextField control={form.control} {...field} />
              </Column>
            ))}
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

export function PreviousExperienceScreen(): ReactElement {
  const { value, isLoaded, loadError, refetch, update } = usePreviousExperience();
  return (
    <LogbookGate>
      {isLoaded ? (
        <ExperienceForm totals={value} onSave={update} />
      ) : (
        <Screen title={TITLE}>
          {loadError ? (
            <ErrorState title="Can't load your totals" error={loadError} onRetry={refetch} />
          ) : (
            <Skeleton cardCount={1} />
          )}
        </Screen>
      )}
    </LogbookGate>
  );
}
