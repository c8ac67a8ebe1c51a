import { PILOT_ROLE_LABELS, PILOT_ROLES, suggestAircraft } from '@downroute/aviation';
import type { LogEntryEditor } from '@downroute/client';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { Card, Chip, Column, Field, FormTextField, Row, SegmentedControl } from '../ui';

const ROLE_OPTIONS = PILOT_ROLES.map((role) => ({ value: role, label: PILOT_ROLE_LABELS[role] }));
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false, selectTextOnFocus: true } as const;

/** The aircraft, with recent ones to choose from, and the pilot's role. */
export function AircraftCard({ editor }: { editor: LogEntryEditor }): ReactElement {
  const { form, values, entries, changeValues } = editor;
  const [suggestedField, setSuggestedField] = useState<'aircraftType' | 'registration'>('registration');
  const matches = suggestAircraft(entries, suggestedField, values[suggestedField]);
  // A field that holds a known value offers the alternatives to it.
  const isKnown = matches.some((aircraft) => aircraft[suggestedField] === values[suggestedField]);
  const suggestions = isKnown ? suggestAircraft(entries, suggestedField, '') : matches;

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
            {suggestions.map((aircraft) => (
              <Chip
                key={aircraft[suggestedField]}
                label={aircraft[suggestedField]}
                icon="time-outline"
                onPress={() =>
                  changeValues(
                    suggestedField === 'registration' ? aircraft : { aircraftType: aircraft.aircraftType },
                  )
                }
              />
            ))}
          </Row>
        </ScrollView>
      )}
      <Field label="Your role">
        <SegmentedControl
          label="Your role"
          options={ROLE_OPTIONS}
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
