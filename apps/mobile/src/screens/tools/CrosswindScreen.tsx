import { drawCrosswindDiagram, listComponentFacts, NORTH_REFERENCE_OPTIONS } from '@downroute/aviation';
import { type CrosswindForm, useCrosswindForm } from '@downroute/client';
import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { getFactColor } from '../../components/airports/FactCard';
import { Diagram, DIAGRAM_PALETTE } from '../../components/runways/RunwayDiagram';
import { CrosswindShortcuts } from '../../components/tools/CrosswindShortcuts';
import {
  AirportField,
  Card,
  Column,
  HeroCard,
  Row,
  Screen,
  SegmentedControl,
  SINGLE_LINE,
  SplitColumns,
  SwitchRow,
  ListGroup,
  Text,
  TextField,
} from '../../components/ui';

function CrosswindResult({ form: { input, solution, runwayLabel } }: { form: CrosswindForm }): ReactElement {
  return (
    <HeroCard label={runwayLabel} detail={input.reference}>
      <Row>
        <Column gap="md" fill aria-live="polite">
          {listComponentFacts(solution.components).map((fact) => (
            <Column key={fact.label} accessible>
              <Text variant="label" color={colors.gold}>
                {fact.label}
              </Text>
              <Text {...SINGLE_LINE} variant="largeValue" color={getFactColor(fact)}>
                {fact.value}
              </Text>
              {fact.note !== undefined && <Text variant="small">{fact.note}</Text>}
            </Column>
          ))}
        </Column>
        <Diagram shapes={drawCrosswindDiagram(solution, input.reference, DIAGRAM_PALETTE)} width="45%" />
      </Row>
    </HeroCard>
  );
}

export function CrosswindScreen(): ReactElement {
  const form = useCrosswindForm();
  const { input, airport, setInput } = form;

  return (
    <Screen title="Crosswind" isWide hasDisclaimer>
      <SplitColumns
        first={<CrosswindResult form={form} />}
        second={
          <>
            <Card>
              {form.fieldRows.map((fields, index) => (
                <Row key={index} gap="md" align="flex-start">
                  {fields.map(({ name, isDisabled, onChange, ...field }) => (
                    <Column key={name} fill>
                      <TextField
                        {...field}
                        onChangeText={onChange}
                        editable={!isDisabled}
                        inputMode="numeric"
                        maxLength={3}
                        selectTextOnFocus
                      />
                    </Column>
                  ))}
                </Row>
              ))}
              <SegmentedControl
                label="Directions"
                options={NORTH_REFERENCE_OPTIONS}
                value={input.reference}
                onChange={form.setReference}
              />
            </Card>
            <ListGroup>
              <SwitchRow
                title="Variable wind"
                subtitle="The full speed counts as crosswind"
                value={input.isVariable}
                onChange={(isVariable) => setInput({ ...input, isVariable })}
              />
            </ListGroup>
            <Card>
              <AirportField {...form.airportField} />
              {airport && <CrosswindShortcuts airport={airport} input={input} onChange={setInput} />}
            </Card>
          </>
        }
      />
    </Screen>
  );
}
