import { type Rank, RANK_LABELS, type useProfileForm } from '@downroute/client';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Choice, Field, FormField } from '../ui';
import { AirportField } from '../ui/AirportField';

const RANK_OPTIONS = Object.entries(RANK_LABELS).map(([value, label]) => ({ value: value as Rank, label }));

export function ProfileFields({ control }: Pick<ReturnType<typeof useProfileForm>, 'control'>): ReactElement {
  return (
    <>
      <FormField control={control} name="displayName" label="Display name" autoComplete="name" />
      <Controller
        control={control}
        name="rank"
        render={({ field, fieldState }) => (
          <Field label="Rank" error={fieldState.error?.message}>
            <Choice label="Rank" options={RANK_OPTIONS} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormField
        control={control}
        name="homeBase"
        label="Home base"
        hint="ICAO or IATA code"
        as={AirportField}
      />
      <FormField control={control} name="airline" label="Airline" hint="Optional" />
    </>
  );
}
