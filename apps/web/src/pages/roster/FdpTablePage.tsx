import { MAX_FDP_BAND_COUNT, useFdpTableForm, useSettings } from '@downroute/client';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';

import { TimeSuffix } from '../../components/roster/DutyFields';
import {
  Button,
  Column,
  Form,
  FormField,
  Grid,
  Page,
  Row,
  Section,
  showToast,
  TimeField,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

function FdpTableEditor(): ReactElement {
  const form = useFdpTableForm();
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'bands' });
  const durationProps = { control: form.control, as: TimeField, trailing: null };

  function finishEditing(): void {
    closeEditor('/settings');
    showToast('Your FDP table is in use');
  }

  return (
    <Page
      title="Your own FDP table"
      subtitle="Each row applies from its local report time until the next row starts. Its limit is for one or two sectors."
      backTo="/settings"
      isNarrow
    >
      <Form form={form} submitLabel="Save and use" onSuccess={finishEditing}>
        <Grid minimumWidth={140}>
          <FormField {...durationProps} name="sectorReductionMin" label="Cut per sector" />
          <FormField {...durationProps} name="floorMin" label="Lowest limit" />
        </Grid>
        <Section title="Report time bands">
          {fields.map(({ id }, index) => (
            <Row key={id} gap="md" align="flex-end">
              <Column fill>
                <FormField
                  {...durationProps}
                  name={`bands.${index}.startMinute`}
                  label="From"
                  aria-label={`Row ${index + 1} from`}
                  trailing={<TimeSuffix timeMode="local" />}
                />
              </Column>
              <Column fill>
                <FormField
                  {...durationProps}
                  name={`bands.${index}.limitMin`}
                  label="Max FDP"
                  aria-label={`Row ${index + 1} max FDP`}
                />
              </Column>
              <Button
                label={`Remove row ${index + 1}`}
                icon={IoTrashOutline}
                variant="text"
                isIconOnly
                disabled={fields.length === 1}
                onClick={() => remove(index)}
              />
            </Row>
          ))}
        </Section>
        {fields.length < MAX_FDP_BAND_COUNT && (
          <Button
            label="Add row"
            icon={IoAdd}
            variant="secondary"
            onClick={() => append({ startMinute: '', limitMin: '' })}
          />
        )}
      </Form>
    </Page>
  );
}

export function FdpTablePage(): ReactElement {
  // The form starts again from the pilot's table once the settings have loaded.
  return <FdpTableEditor key={String(useSettings().isLoaded)} />;
}
