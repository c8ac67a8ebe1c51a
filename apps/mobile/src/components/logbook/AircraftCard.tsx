import { listAircraftSuggestions, type LogEntryEditor, PILOT_ROLE_OPTIONS } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { Card, Chip, Column, Field, FormTextField, Row, SegmentedControl } from '../ui';

const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, selectTextOnFocus: true } as const;

/** The aircraft, with recent ones to choose from, and the pilot's role. */
export function AircraftCard({ editor }: { editor: LogEntryEditor }): ReactElement {
  const { form, values, changeValues } = editor;
  const [suggestedField, setSuggestedField] = useState<'aircraftType' | 'registration'>('registration');
  const suggestions = listAircraftSuggestions(editor, suggestedField);

  return (
    <Card>
      <Row align="flex-start" gap="md">
        <Column fill>
          <FormTextField
            control={form.control}
            name="aircraftType"
            label="Type"
            placeholder="e.g. A320"
            onFocus={() => setSuggestedField('aircraftType')}
            {...CODE_INPUT}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={form.control}
            name="registration"
            label="Registration"
            onFocus={() => setSuggestedField('registration')}
            {...CODE_INPUT}
          />
        </Column>
      </Row>
      {suggestions.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          <Row gap="xs">
            {suggestions.map(({ label, changes }) => (
              <Chip key={label} label={label} icon="time-outline" onPress={() => changeValues(changes)} />
            ))}
          </Row>
        </ScrollView>
      )}
      <Field label="Your role">
        <SegmentedControl
          label="Your role"
          options={PILOT_ROLE_OPTIONS}
          value={values.role}
          onChange={(role) => changeValues({ role })}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="picName"
        label="Name of PIC"
        placeholder={values.role === 'pic' ? 'Self' : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </Card>
  );
}
