import { readFileSync } from 'node:fs';
import path from 'node:path';

describe("the watch's response model", () => {
  interface Property {
    type?: string;
    format?: string;
    $ref?: string;
    items?: Property;
    anyOf?: Property[];
  }
  const readFile = (relativePath: string) => readFileSync(path.join(__dirname, relativePath), 'utf8');
  const { schemas } = (
    JSON.parse(readFile('../../../server/openapi.json')) as {
      components: { schemas: Record<string, Property & { properties: Record<string, Property> }> };
    }
  ).components;
  const structs = [
    ...readFile('../targets/_shared/Summary.swift').matchAll(/struct (\w+): Decodable \{([^}]*)\}/g),
  ];

  function getSwiftType({ type, format, $ref, items, anyOf }: Property): string {
    if (anyOf) return `${getSwiftType(anyOf[0]!)}?`;
    if (items) return `[${getSwiftType(items)}]`;
    const name = $ref?.split('/').at(-1);
    if (name) return schemas[name]!.type === 'object' ? name : getSwiftType(schemas[name]!);
    return format === 'date-time' ? 'Date' : type === 'string' ? 'String' : `unsupported ${type}`;
  }

  it.each(structs.map(([, name, body]) => [name!, body!]))('%s matches openapi.json', (name, body) => {
    const fields = [...body.matchAll(/let (\w+): (\S+)/g)];
    expect(fields.map(([, field, type]) => [field, type])).toEqual(
      fields.map(([, field]) => [field, getSwiftType(schemas[name]!.properties[field!]!)]),
    );
  });
});
