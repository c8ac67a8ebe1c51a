import { formatDuration, getMinutesBetween, MAX_FLIGHT_NUMBER_LENGTH } from '@downroute/aviation';
import type { DutyForm } from '@downroute/client';
import { applyOpacity, colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AirportField,
  Card,
  Column,
  FormTextField,
  Icon,
  IconButton,
  Row,
  SectionHeader,
  Text,
} from '../../ui';
import { Checkbox } from '../Checkbox';
import { DutyTimeField } from './DutyTimeField';

export function SectorCard({ form, index }: { form: DutyForm; index: number }): ReactElement {
  const { control } = form;
  const path = `sectors.${index}` as const;
  const title = `Sector ${index + 1}`;
  const [std, sta] = [form.getTime(`${path}.std`), form.getTime(`${path}.sta`)];

  const renderAirportField = (name: 'dep' | 'arr', label: string): ReactElement => (
    <Column fill>
      <Controller
        control={control}
        name={`${path}.${name}`}
        render={({ field, fieldState }) => (
          <AirportField
            ref={field.ref}
            label={label}
            aria-label={`${title} ${label.toLowerCase()}`}
            value={field.value}
            onChange={field.onChange}
            hint="ICAO or IATA"
            error={fieldState.error?.message}
          />
        )}
      />
    </Column>
  );

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={title}
        color={colors.accent}
        action={
          <IconButton
            icon="trash-outline"
            label={`Remove ${title.toLowerCase()}`}
            color={colors.textSecondary}
            onPress={() => form.removeSector(index)}
            style={styles.removeButton}
          />
        }
      />
      <Row align="flex-start" gap="xs">
        {renderAirportField('dep', 'Departure')}
        <View style={styles.connector}>
          <Icon name="airplane" size={20} color={colors.accent} />
        </View>
        {renderAirportField('arr', 'Arrival')}
      </Row>
      <Row align="flex-start" gap="xs">
        <Column fill>
          <DutyTimeField form={form} name={`${path}.std`} label="STD" aria-label={`${title} STD`} />
        </Column>
        <View style={styles.connector}>
          {std && sta ? (
            <Text
              variant="label"
              color={colors.accent}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.blockTime}
            >
              {formatDuration(getMinutesBetween(std, sta))}
            </Text>
          ) : (
            <View style={styles.rule} />
          )}
        </View>
        <Column fill>
          <DutyTimeField form={form} name={`${path}.sta`} label="STA" aria-label={`${title} STA`} />
        </Column>
      </Row>
      <Row align="flex-end" gap="xs">
        <Column fill>
          <FormTextField
            control={control}
            name={`${path}.flightNo`}
            label="Flight no."
            aria-label={`${title} flight number`}
            placeholder="Optional"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_FLIGHT_NUMBER_LENGTH}
          />
        </Column>
        <View style={styles.connector} />
        <Column fill>
          <Controller
            control={control}
            name={`${path}.isPositioning`}
            render={({ field }) => (
              <Checkbox
                label={`${title} positioning`}
                isChecked={field.value}
                onPress={() => field.onChange(!field.value)}
              >
                <Text variant="small">Positioning</Text>
              </Checkbox>
            )}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  removeButton: { margin: -spacing.md },
  // Centered on the input boxes, below their labels.
  connector: { width: 34, height: 50, marginTop: 21, alignItems: 'center', justifyContent: 'center' },
  blockTime: { letterSpacing: 0 },
  rule: { width: 14, height: 1, backgroundColor: applyOpacity(colors.accent, 0.5) },
});
