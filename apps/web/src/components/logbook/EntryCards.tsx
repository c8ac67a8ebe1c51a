import type { Aircraft } from '@downroute/aviation';
import {
  describeLanding,
  FLIGHT_ENDS,
  formatBlockTimeHint,
  formatEntryDurations,
  FULL_DAY_LABEL,
  listAircraftSuggestions,
  type LogEntryEditor,
  MAX_LANDING_COUNT,
  PILOT_ROLE_OPTIONS,
} from '@downroute/client';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

import { Card, Checkbox, Choice, Column, Field, FormField, Row, Text, TextField, TimeField } from '../ui';
import { AirportField } from '../ui/AirportField';
import styles from './EntryCards.module.css';

interface CardProps {
  editor: LogEntryEditor;
}

const LANDING_FIELDS = [
  { name: 'landingsDay', label: 'Day landings' },
  { name: 'landingsNight', label: 'Night landings' },
] as const;

function Readout({ label, text, color }: { label: string; text: string; color: string }): ReactElement {
  return (
    <output aria-label={label} className={styles.readout} style={{ color }}>
      <Text variant="largeClock" color={colors.text}>
        {text}
      </Text>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </output>
  );
}

/** The date, route and times, with the block time and night time that follow from them. */
export function RouteCard({ editor }: CardProps): ReactElement {
  const { form, values, changeValues } = editor;
  const { errors } = form.formState;
  const { blockTime, nightTime } = formatEntryDurations(editor);
  return (
    <Card>
      <TextField
        type="date"
        label="Date (UTC)"
        value={values.date}
        onChange={(date) => changeValues({ date })}
        error={errors.date?.message}
      />
      <div className={styles.pair}>
        {FLIGHT_ENDS.map(({ airportField, airportLabel }) => (
          <AirportField
            key={airportField}
            label={airportLabel}
            value={values[airportField]}
            onChange={(code) => changeValues({ [airportField]: code })}
            error={errors[airportField]?.message}
          />
        ))}
        {FLIGHT_ENDS.map((end) => (
          <TimeField
            key={end.timeField}
            label={end.timeLabel}
            value={values[end.timeField]}
            onChange={(time) => changeValues({ [end.timeField]: time })}
            onFocus={({ target }) => target.select()}
            hint={formatBlockTimeHint(editor, end) || undefined}
            error={errors[end.timeField]?.message}
          />
        ))}
        <Readout label="Block time" text={blockTime} color={colors.accent} />
        <Readout label="Night time" text={nightTime} color={colors.night} />
      </div>
      {editor.hasEqualTimes && (
        <Checkbox
          label={FULL_DAY_LABEL}
          value={values.isFullDay}
          onChange={(isFullDay) => changeValues({ isFullDay })}
        />
      )}
    </Card>
  );
}

/** Landings and night time: calculated unless the pilot enters them. */
export function LandingCard({ editor }: CardProps): ReactElement {
  const { form, values, changeValues } = editor;
  return (
    <Card>
      <Column>
        <Row wrap justify="space-between">
          <Checkbox
            label="My landing"
            value={values.isMyLanding}
            onChange={(isMyLanding) => changeValues({ isMyLanding })}
          />
          <Text variant="caption">{describeLanding(editor)}</Text>
        </Row>
        {values.isMyLanding && (
          <Checkbox
            label="Count landings myself"
            value={values.hasLandingCounts}
            onChange={(hasLandingCounts) => changeValues({ hasLandingCounts })}
          />
        )}
        {values.isMyLanding && values.hasLandingCounts && (
          <div className={styles.pair}>
            {LANDING_FIELDS.map(({ name, label }) => (
              <TextField
                key={name}
                label={label}
                inputMode="numeric"
                placeholder="0"
                maxLength={String(MAX_LANDING_COUNT).length}
                value={String(values[name] || '')}
                onChange={(text) => changeValues({ [name]: Number(text.replace(/\D/g, '')) })}
              />
            ))}
          </div>
        )}
        <Checkbox
          label="Override night time"
          value={values.isNightOverridden}
          onChange={(isNightOverridden) => changeValues({ isNightOverridden })}
        />
        {values.isNightOverridden && (
          <TimeField
            label="Your night time"
            trailing={null}
            value={values.nightTime}
            onChange={(nightTime) => changeValues({ nightTime })}
            hint="Hours and minutes"
            error={form.formState.errors.nightTime?.message}
          />
        )}
      </Column>
    </Card>
  );
}

/** The aircraft, with recent ones to choose from, and the pilot's role. */
export function AircraftCard({ editor }: CardProps): ReactElement {
  const { form, values, changeValues } = editor;
  const [suggestedField, setSuggestedField] = useState<keyof Aircraft>('registration');
  const suggestions = listAircraftSuggestions(editor, suggestedField);
  const fieldProps = { control: form.control, autoComplete: 'off', spellCheck: false };
  return (
    <Card>
      <div className={styles.pair}>
        <FormField
          {...fieldProps}
          name="aircraftType"
          label="Type"
          placeholder="e.g. A320"
          onFocus={() => setSuggestedField('aircraftType')}
        />
        <FormField
          {...fieldProps}
          name="registration"
          label="Registration"
          onFocus={() => setSuggestedField('registration')}
        />
      </div>
      {suggestions.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label="Recent aircraft">
          {suggestions.map(({ label, changes }) => (
            <button
              key={label}
              type="button"
              className={styles.suggestion}
              onClick={() => changeValues(changes)}
            >
              {label}
            </button>
          ))}
        </Row>
      )}
      <Field label="Your role">
        <Choice
          label="Your role"
          appearance="segments"
          options={PILOT_ROLE_OPTIONS}
          value={values.role}
          onChange={(role) => changeValues({ role })}
        />
      </Field>
      <FormField
        {...fieldProps}
        name="picName"
        label="Name of PIC"
        placeholder={values.role === 'pic' ? 'Self' : undefined}
      />
      <FormField control={form.control} name="remarks" label="Remarks" rows={4} />
    </Card>
  );
}
