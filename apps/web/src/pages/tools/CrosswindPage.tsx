import {
  type Airport,
  type CrosswindInput,
  drawCrosswindDiagram,
  listComponentFacts,
  NORTH_REFERENCE_OPTIONS,
} from '@downroute/aviation';
import { useCrosswindForm, useCrosswindShortcuts } from '@downroute/client';
import type { ReactElement } from 'react';

import { FactRow } from '../../components/airports/FactRow';
import { Diagram, DIAGRAM_PALETTE } from '../../components/runways/Diagram';
import {
  Button,
  Card,
  Checkbox,
  Choice,
  Column,
  Grid,
  HeroCard,
  Page,
  Row,
  Text,
  TextField,
} from '../../components/ui';
import { AirportField } from '../../components/ui/AirportField';

function Shortcuts({
  airport,
  input,
  onChange,
}: {
  airport: Airport;
  input: CrosswindInput;
  onChange: (input: CrosswindInput) => void;
}): ReactElement {
  const { shortcuts, caption } = useCrosswindShortcuts(airport, input);
  return (
    <>
      <Row wrap>
        {shortcuts.map((shortcut, index) => (
          <Button
            key={index}
            label={shortcut.label}
            variant="secondary"
            onClick={() => onChange(shortcut.input)}
          />
        ))}
      </Row>
      <Text variant="caption">{caption}</Text>
    </>
  );
}

export function CrosswindPage(): ReactElement {
  const form = useCrosswindForm();
  const { input, solution, airport, setInput } = form;
  return (
    <Page title="Crosswind" backTo="/tools" hasDisclaimer>
      <Grid>
        <Column gap="lg">
          <Card>
            <Choice
              appearance="segments"
              label="Directions"
              options={NORTH_REFERENCE_OPTIONS}
              value={input.reference}
              onChange={form.setReference}
            />
            {form.fieldRows.map((fields, index) => (
              <Grid key={index} minimumWidth={130}>
                {fields.map(({ name, isDisabled, ...field }) => (
                  <TextField
                    key={name}
                    {...field}
                    disabled={isDisabled}
                    font="mono"
                    inputMode="numeric"
                    maxLength={3}
                  />
                ))}
              </Grid>
            ))}
            <Checkbox
              label="Variable wind: the full speed counts as crosswind"
              value={input.isVariable}
              onChange={(isVariable) => setInput({ ...input, isVariable })}
            />
          </Card>
          <Card>
            <AirportField {...form.airportField} />
            {airport && <Shortcuts airport={airport} input={input} onChange={setInput} />}
          </Card>
        </Column>
        <HeroCard
          label={form.runwayLabel}
          detail={input.reference}
          footer={
            <div aria-live="polite">
              <FactRow facts={listComponentFacts(solution.components)} />
            </div>
          }
        >
          <Diagram shapes={drawCrosswindDiagram(solution, input.reference, DIAGRAM_PALETTE)} maxWidth={360} />
        </HeroCard>
      </Grid>
    </Page>
  );
}
