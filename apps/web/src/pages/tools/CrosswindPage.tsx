import {
  type Airport,
  changeNorthReference,
  type CrosswindInput,
  drawCrosswindDiagram,
  EMPTY_CROSSWIND_INPUT,
  findAirport,
  formatDirection,
  listComponentFacts,
  listCrosswindFields,
  NORTH_REFERENCE_OPTIONS,
  solveCrosswind,
} from '@downroute/aviation';
import { useCrosswindShortcuts } from '@downroute/client';
import { type ReactElement, useState } from 'react';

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
  const [input, setInput] = useState(EMPTY_CROSSWIND_INPUT);
  const [airportCode, setAirportCode] = useState('');
  const airport = findAirport(airportCode);
  const { headingDeg, wind, components, errors } = solveCrosswind(input);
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
              onChange={(reference) =>
                setInput(changeNorthReference(input, reference, airport?.magneticVariationDeg))
              }
            />
            {listCrosswindFields(input).map((fields, index) => (
              <Grid key={index} minimumWidth={130}>
                {fields.map(({ name, isDisabled, ...field }) => (
                  <TextField
                    key={name}
                    {...field}
                    onChange={(text) => setInput({ ...input, [name]: text.replace(/\D/g, '') })}
                    error={errors[name]}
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
            <AirportField
              label="Fill from an airport"
              hint="Offers its runways and its latest wind"
              value={airportCode}
              onChange={setAirportCode}
            />
            {airport && <Shortcuts airport={airport} input={input} onChange={setInput} />}
          </Card>
        </Column>
        <HeroCard
          label={headingDeg === undefined ? 'Runway' : `Runway ${formatDirection(headingDeg)}`}
          detail={input.reference}
          footer={
            <div aria-live="polite">
              <FactRow facts={listComponentFacts(components)} />
            </div>
          }
        >
          <Diagram shapes={drawCrosswindDiagram(headingDeg, wind, DIAGRAM_PALETTE)} maxWidth={360} />
        </HeroCard>
      </Grid>
    </Page>
  );
}
