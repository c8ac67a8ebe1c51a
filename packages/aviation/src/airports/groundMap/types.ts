/** x0, y0, x1, y1, …: metres east and south of the layout's origin. */
export type Coordinates = readonly number[];

export interface MapPoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface GroundLine {
  ref: string | null;
  points: Coordinates;
}

export interface GroundRunway extends GroundLine {
  widthM: number;
}

export interface GroundArea {
  name: string | null;
  /** A ring inside another is a hole. */
  rings: readonly Coordinates[];
}

/** The `layout` of the API's ground map. A stand's last point is its parking position. */
export interface GroundLayout {
  runways: readonly GroundRunway[];
  stopways: readonly GroundRunway[];
  taxiways: readonly GroundLine[];
  taxilanes: readonly GroundLine[];
  aprons: readonly GroundArea[];
  terminals: readonly GroundArea[];
  hangars: readonly GroundArea[];
  stands: readonly GroundLine[];
}

export type MapLabelKind = 'runway' | 'taxiway' | 'terminal' | 'stand';

/** A possible position for a label, in metres. */
export interface LabelCandidate extends MapPoint {
  kind: MapLabelKind;
  text: string;
  /** The label is hidden below this many points per metre. */
  minScale: number;
  /** A unit vector along which the label moves clear of its position. */
  direction?: MapPoint;
}
