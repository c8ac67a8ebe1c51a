import {
  changeNorthReference,
  type CrosswindSolution,
  EMPTY_CROSSWIND_INPUT,
  findAirport,
  formatDirection,
  formatHeadwind,
  isTailwind,
  type NorthReference,
  solveCrosswind,
} from '@downroute/aviation';
import { colors } from '@downroute/theme';
import { type ReactElement, useState } from 'react';

import { CrosswindDiagram } from '../../components/runways/RunwayDiagram';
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

const REFERENCE_OPTIONS: { value: NorthReference; label: string }[] = [
  { value: 'magnetic', label: 'Magnetic: tower, ATIS' },
  { value: 'true', label: 'True: METAR, TAF' },
];

function Readout({
  label,
  value,
  note,
  color,
}: {
  label: string;
  value: string;
  note?: string;
  color?: string;
}): ReactElement {
  return (
    <Column accessible>
      <Text variant="label" color={colors.gold}>
        {label}
      </Text>
      <Text variant="largeValue" color={color}>
        {value}
      </Text>
      {note ? <Text variant="small">{note}</Text> : null}
    </Column>
  );
}

function CrosswindResult({
  solution: { headingDeg, wind, components },
  reference,
}: {
  solution: CrosswindSolution;
  reference: NorthReference;
}): ReactElement {
  const { steady, gust } = components ?? {};
  const hasTailwind = steady !== undefined && isTailwind(steady);
  return (
    <HeroCard
      label={headingDeg === undefined ? 'Runway' : `Runway ${formatDirection(headingDeg)}`}
      detail={reference}
    >
      <Row>
        <Column gap="md" fill aria-live="polite">
          <Readout
            label={hasTailwind ? 'Headwind (tail)' : 'Headwind'}
            value={steady ? formatHeadwind(steady) : '–'}
            note={gust?.headwindKt === undefined ? undefined : `Gust ${formatHeadwind(gust)}`}
            color={hasTailwind ? colors.gold : undefined}
          />
          <Readout
            label="Crosswind"
            value={steady ? `${steady.crosswindKt} kt` : '–'}
            note={[
              steady?.crosswindSide && `From the ${steady.crosswindSide}`,
              gust && `Gust ${gust.crosswindKt} kt`,
            ]
              .filter(Boolean)
              .join('\n')}
          />
        </Column>
        <CrosswindDiagram headingDeg={headingDeg} wind={wind} />
      </Row>
    </HeroCard>
  );
}

export function CrosswindScreen(): ReactElement {
  const [input, setInput] = useState(EMPTY_CROSSWIND_INPUT);
  const [airportCode, setAirportCode] = useState('');
  const airport = findAirport(airportCode);
  const solution = solveCrosswind(input);
  const renderField = (
    name: keyof CrosswindSolution['errors'],
    label: string,
    placeholder: string,
    isEditable = true,
  ): ReactElement => (
    <Column fill>
      <TextField
        label={label}
        placeholder={placeholder}
        value={isEditable ? input[name] : ''}
        onChangeText={(text) => setInput({ ...input, [name]: text.replace(/\D/g, '') })}
        error={solution.errors[name]}
        editable={isEditable}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
      />
    </Column>
  );
  const unit = input.reference === 'magnetic' ? '°M' : '°T';

  return (
    <Screen title="Crosswind" isWide hasDisclaimer>
      <SplitColumns
        first={<CrosswindResult solution={solution} reference={input.reference} />}
        second={
          <>
            <Card>
              <Row gap="md" align="flex-start">
                {renderField(
                  'runway',
                  `Runway ${unit}`,
                  input.reference === 'magnetic' ? '27 or 272' : '272',
                )}
                {renderField(
                  'direction',
                  `Wind from ${unit}`,
                  input.isVariable ? 'VRB' : '300',
                  !input.isVariable,
                )}
              </Row>
              <Row gap="md" align="flex-start">
                {renderField('speed', 'Speed, kt', '20')}
                {renderField('gust', 'Gust, kt', 'Optional')}
              </Row>
              <SegmentedControl
                label="Directions"
                options={REFERENCE_OPTIONS}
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
