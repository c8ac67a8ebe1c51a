// magvar ships no types. The other two are declared so that the repository can be linted
// without this directory's packages.
declare module 'magvar' {
  export function magvar(lat: number, lon: number): number;
}

declare module 'geo-tz/all' {
  export function find(lat: number, lon: number): string[];
}

declare module 'csv-parse/sync' {
  export function parse<Row>(input: Buffer, options: { columns: true; bom: true }): Row[];
}
