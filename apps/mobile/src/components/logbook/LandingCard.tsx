import { describeLanding, type LogEntryEditor, MAX_LANDING_COUNT } from '@downroute/client';
import { colors, spacing } from '@downroute/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListGroup, Row, Stepper, SwitchRow, TimeField } from '../ui';

/** Landings and night time: calculated unless the pilot enters them. */
export function LandingCard({ editor }: { editor: LogEntryEditor }): ReactElement {
  const { form, values, changeValues } = editor;
  return (
    <ListGroup>
      <SwitchRow
        title="My landing"
        subtitle={describeLanding(editor)}
        icon="airplane-outline"
        iconColor={colors.success}
        value={values.isMyLanding}
        onChange={(isMyLanding) => changeValues({ isMyLanding })}
      />
      {values.isMyLanding && (
        <SwitchRow
          title="Count landings myself"
          subtitle="For circuits and base training"
          icon="repeat-outline"
          iconColor={colors.success}
          value={values.hasLandingCounts}
          onChange={(hasLandingCounts) => changeValues({ hasLandingCounts })}
        />
      )}
      {values.isMyLanding && values.hasLandingCounts && (
        <Row wrap justify="space-between" style={styles.fields}>
          <Stepper
            label="Day landings"
            value={values.landingsDay}
            minimum={0}
            maximum={MAX_LANDING_COUNT}
            onChange={(landingsDay) => changeValues({ landingsDay })}
          />
          <Stepper
            label="Night landings"
            value={values.landingsNight}
            minimum={0}
            maximum={MAX_LANDING_COUNT}
            onChange={(landingsNight) => changeValues({ landingsNight })}
          />
        </Row>
      )}
      <SwitchRow
        title="Override night time"
        subtitle="Otherwise from civil twilight en route"
        icon="moon-outline"
        iconColor={colors.night}
        value={values.isNightOverridden}
        onChange={(isNightOverridden) => changeValues({ isNightOverridden })}
      />
      {values.isNightOverridden && (
        <Column style={styles.fields}>
          <TimeField
            label="Night time"
            suffix={null}
            value={values.nightTime}
            onChange={(nightTime) => changeValues({ nightTime })}
            hint="Hours and minutes"
            error={form.formState.errors.nightTime?.message}
          />
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.md } });
