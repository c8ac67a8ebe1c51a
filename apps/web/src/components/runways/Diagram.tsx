import { DIAGRAM_VIEW_BOX, type DiagramShape } from '@downroute/aviation';
import { colors, diagramColors } from '@downroute/theme';
import type { ReactElement } from 'react';

interface DiagramProps {
  shapes: DiagramShape[];
  maxWidth: number;
  /** Read by screen readers. A diagram without one is decorative. */
  description?: string;
}

export const DIAGRAM_PALETTE = { ...colors, ...diagramColors };

export function Diagram({ shapes, maxWidth, description }: DiagramProps): ReactElement {
  return (
    <svg
      viewBox={DIAGRAM_VIEW_BOX}
      role="img"
      aria-label={description}
      aria-hidden={!description}
      fill="none"
      textAnchor="middle"
      fontWeight={700}
      style={{ width: '100%', maxWidth, alignSelf: 'center', fontFamily: 'var(--font-mono)' }}
    >
      {shapes.map((shape, index) =>
        'd' in shape ? (
          <path key={index} {...shape} />
        ) : (
          <text key={index} x={shape.x} y={shape.y} fill={shape.fill} fontSize={shape.fontSize}>
            {shape.text}
          </text>
        ),
      )}
    </svg>
  );
}
