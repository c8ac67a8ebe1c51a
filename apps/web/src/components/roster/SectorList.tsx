import {
  formatDuration,
  getMinutesBetween,
  MAX_FLIGHT_NUMBER_LENGTH,
  MAX_SECTOR_COUNT,
} from '@downroute/aviation';
import type { DutyForm } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';

import { Button, Card, Checkbox, Column, FormField, Grid, Row, Section } from '../ui';
import { AirportField } from '../ui/AirportField';
import { DutyTimeField } from './DutyFields';

function SectorCard({ form, index }: { form: DutyForm; index: number }): ReactElement {
  const { control } = form;
  const path = `sectors.${index}` as const;
  const title = `Sector ${index + 1}`;
  const [std, sta] = [form.getTime(`${path}.std`), form.getTime(`${path}.sta`)];
  return (
    <Card>
      <Section
        title={title}
        color={colors.accent}
        detail={std && sta && `Block ${formatDuration(getMinutesBetween(std, sta))}`}
        action={
          <Row>
            <Controller
              control={control}
              name={`${path}.isPositioning`}
              render={({ field }) => (
                <Checkbox label="Positioning" value={field.value} onChange={field.onChange} />
              )}
            />
            <Button
              label={`Remove ${title.toLowerCase()}`}
              icon={IoTrashOutline}
              variant="text"
              isIconOnly
              onClick={() => form.removeSector(index)}
            />
          </Row>
        }
      >
        <Grid minimumWidth={155}>
          <FormField
            control={control}
            name={`${path}.dep`}
            as={AirportField}
            label="Departure"
            aria-label={`${title} departure`}
            hint="ICAO or IATA"
          />
          <FormField
            control={control}
            name={`${path}.arr`}
            as={AirportField}
            label="Arrival"
            aria-label={`${title} arrival`}
            hint="ICAO or IATA"
          />
          <DutyTimeField form={form} name={`${path}.std`} label="STD" aria-label={`${title} STD`} />
          <DutyTimeField form={form} name={`${path}.sta`} label="STA" aria-label={`${title} STA`} />
          <FormField
            control={control}
            name={`${path}.flightNo`}
            label="Flight number"
            aria-label={`${title} flight number`}
            placeholder="Optional"
            maxLength={MAX_FLIGHT_NUMBER_LENGTH}
          />
        </Grid>
      </Section>
    </Card>
  );
}

export function SectorList({ form }: { form: DutyForm }): ReactElement {
  return (
    <Column gap="sm">
      {form.sectorKeys.map((key, index) => (
        <SectorCard key={key} form={form} index={index} />
      ))}
      {form.sectorKeys.length < MAX_SECTOR_COUNT && (
        <Button label="Add sector" icon={IoAdd} variant="secondary" onClick={form.addSector} />
      )}
    </Column>
  );
}
