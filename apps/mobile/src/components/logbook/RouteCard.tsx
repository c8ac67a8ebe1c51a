import {
  FLIGHT_ENDS,
  formatBlockTimeHint,
  formatEntryDurations,
  FULL_DAY_LABEL,
  type LogEntryEditor,
} from '@downroute/client';
import { colors, createTint, radii, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from '../roster/Checkbox';
import { AirportField, Card, Column, Icon, Row, Text, TimeField } from '../ui';
import { SINGLE_LINE } from '../ui/Text';

function Readout({ label, text, color }: { label: string; text: string; color: string }): ReactElement {
  return (
    <Column
      fill
      align="center"
      accessible
      aria-label={`${label} ${text}`}
      style={[styles.readout, createTint(color)]}
    >
      <Text variant="largeClock" {...SINGLE_LINE}>
        {text}
      </Text>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Column>
  );
}

/** The route and times, with the block time and night time that follow from them. */
export function RouteCard({ editor }: { editor: LogEntryEditor }): ReactElement {
  const { form, values, changeValues } = editor;
  const { errors } = form.formState;
  const { blockTime, nightTime } = formatEntryDurations(editor);

  return (
    <Card>
      <Row align="flex-start" gap="xs">
        {FLIGHT_ENDS.flatMap(({ airportField, airportLabel }, index) => [
          index > 0 && (
            <Column key="aircraft" style={styles.connector}>
              <Icon name="airplane" size={18} color={colors.accent} />
            </Column>
          ),
          <Column key={airportField} fill>
            <AirportField
              label={airportLabel}
              value={values[airportField]}
              onChange={(code) => changeValues({ [airportField]: code })}
              error={errors[airportField]?.message}
            />
          </Column>,
        ])}
      </Row>
      <Row align="flex-start" style={styles.pair}>
        {FLIGHT_ENDS.map((end) => (
          <Column key={end.timeField} fill>
            <TimeField
              label={end.timeLabel}
              value={values[end.timeField]}
              onChange={(time) => changeValues({ [end.timeField]: time })}
              hint={formatBlockTimeHint(editor, end)}
              error={errors[end.timeField]?.message}
            />
          </Column>
        ))}
      </Row>
      {editor.hasEqualTimes && (
        <Checkbox
          label={FULL_DAY_LABEL}
          isChecked={values.isFullDay}
          onPress={() => changeValues({ isFullDay: !values.isFullDay })}
        >
          <Text variant="small">{FULL_DAY_LABEL}</Text>
        </Checkbox>
      )}
      <Row align="stretch" style={styles.pair}>
        <Readout label="Block time" text={blockTime} color={colors.accent} />
        <Readout label="Night time" text={nightTime} color={colors.night} />
      </Row>
    </Card>
  );
}

const CONNECTOR_WIDTH = 18;

const styles = StyleSheet.create({
  connector: { width: CONNECTOR_WIDTH, marginTop: 37 },
  pair: { gap: CONNECTOR_WIDTH + 2 * spacing.xs },
  readout: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
});
