import {
  changeNorthReference,
  type CrosswindSolution,
  drawCrosswindDiagram,
  EMPTY_CROSSWIND_INPUT,
  findAirport,
  formatDirection,
  listComponentFacts,
  listCrosswindFields,
  NORTH_REFERENCE_OPTIONS,
  type NorthReference,
  solveCrosswind,
} from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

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
  SplitColumns,
  SwitchRow,
  ListGroup,
  Text,
  TextField,
} from '../../components/ui';

function CrosswindResult({
  solution: { headingDeg, wind, components },
  reference,
}: {
  solution: CrosswindSolution;
  reference: NorthReference;
}): ReactElement {
  return (
    <HeroCard
      label={headingDeg === undefined ? 'Runway' : `Runway ${formatDirection(headingDeg)}`}
      detail={reference}
    >
      <Row>
        <Column gap="md" fill aria-live="polite">
          {listComponentFacts(components).map((fact) => (
            <Column key={fact.label} accessible>
              <Text variant="label" color={colors.gold}>
                {fact.label}
              </Text>
              <Text variant="largeValue" color={getFactColor(fact)}>
                {fact.value}
              </Text>
              {fact.note !== undefined && <Text variant="small">{fact.note}</Text>}
            </Column>
          ))}
        </Column>
        <Diagram shapes={drawCrosswindDiagram(headingDeg, wind, DIAGRAM_PALETTE)} width="54%" />
      </Row>
    </HeroCard>
  );
}

export function CrosswindScreen(): ReactElement {
  const [input, setInput] = useState(EMPTY_CROSSWIND_INPUT);
  const [airportCode, setAirportCode] = useState('');
  const airport = findAirport(airportCode);
  const solution = solveCrosswind(input);

  return (
    <Screen title="Crosswind" isWide hasDisclaimer>
      <SplitColumns
        first={<CrosswindResult solution={solution} reference={input.reference} />}
        second={
          <>
            <Card>
              {listCrosswindFields(input).map((fields, index) => (
                <Row key={index} gap="md" align="flex-start">
                  {fields.map(({ name, isDisabled, ...field }) => (
                    <Column key={name} fill>
                      <TextField
                        {...field}
                        onChangeText={(text) => setInput({ ...input, [name]: text.replace(/\D/g, '') })}
                        error={solution.errors[name]}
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
                onChange={(reference) =>
                  setInput(changeNorthReference(input, reference, airport?.magneticVariationDeg))
                }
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
              <AirportField
                label="Fill from an airport"
                hint="Offers its runways and its latest wind"
                value={airportCode}
                onChange={setAirportCode}
              />
              {airport && <CrosswindShortcuts airport={airport} input={input} onChange={setInput} />}
            </Card>
          </>
        }
      />
    </Screen>
  );
}
