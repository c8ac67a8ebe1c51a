import { type FdpTableForm, MAX_FDP_BAND_COUNT, useFdpTableForm, useSettings } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  IconButton,
  Row,
  Screen,
  Section,
  showToast,
  SubmitButton,
  Text,
  TimeField,
} from '../../components/ui';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';

interface TableFieldProps {
  form: FdpTableForm;
  name: 'sectorReductionMin' | 'floorMin' | `bands.${number}.${'startMinute' | 'limitMin'}`;
  label: string;
  suffix?: 'L';
  'aria-label'?: string;
}

function TableField({ form, name, suffix, ...props }: TableFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Column fill>
      <TimeField
        ref={ref}
        value={value}
        onChange={onChange}
        suffix={suffix ?? null}
        error={fieldState.error?.message}
        {...props}
      />
    </Column>
  );
}

function FdpTableEditor(): ReactElement {
  const form = useFdpTableForm();
  const closeEditor = useDiscardConfirmation(form.formState.isDirty);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'bands' });

  async function saveTable(): Promise<void> {
    if (!(await form.submit())) return;
    closeEditor();
    showToast('Your FDP table is in use');
  }

  return (
    <Screen
      title="Your own FDP table"
      footer={<SubmitButton label="Save and use" form={{ ...form, submit: saveTable }} />}
    >
      <Text variant="small">
        Each row applies from its local report time until the next row starts. Its limit is for one or two
        sectors.
      </Text>
      <Row gap="md" align="flex-start">
        <TableField form={form} name="sectorReductionMin" label="Cut per sector" />
        <TableField form={form} name="floorMin" label="Lowest limit" />
      </Row>
      <Section title="Report time bands">
        {fields.map(({ id }, index) => (
          <Row key={id} align="flex-start">
            <TableField
              form={form}
              name={`bands.${index}.startMinute`}
              label="From"
              aria-label={`Row ${index + 1} from`}
              suffix="L"
            />
            <TableField
              form={form}
              name={`bands.${index}.limitMin`}
              label="Max FDP"
              aria-label={`Row ${index + 1} max FDP`}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove row ${index + 1}`}
              color={colors.textSecondary}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          </Row>
        ))}
      </Section>
      {fields.length < MAX_FDP_BAND_COUNT && (
        <Button
          label="Add row"
          icon="add"
          variant="secondary"
          onPress={() => append({ startMinute: '', limitMin: '' })}
        />
      )}
    </Screen>
  );
}

export function FdpTableScreen(): ReactElement {
  // The form starts again from the pilot's table once the settings have loaded.
  return <FdpTableEditor key={String(useSettings().isLoaded)} />;
}

// Centered on the input boxes, below their labels.
const styles = StyleSheet.create({ removeButton: { marginTop: 24 } });
