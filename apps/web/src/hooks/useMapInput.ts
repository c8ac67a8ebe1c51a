import {
  type MapCamera,
  type MapCameraLimits,
  type MapPoint,
  panMapCamera,
  zoomMapCamera,
} from '@downroute/aviation';
import {
  type Dispatch,
  type DOMAttributes,
  type RefObject,
  type SetStateAction,
  useEffect,
  useRef,
} from 'react';

const WHEEL_DELTA_PER_DOUBLING = 300;
const KEY_OFFSETS: Record<string, MapPoint> = {
  ArrowLeft: { x: 80, y: 0 },
  ArrowRight: { x: -80, y: 0 },
  ArrowUp: { x: 0, y: 80 },
  ArrowDown: { x: 0, y: -80 },
};
const KEY_ZOOM_FACTORS: Record<string, number> = { '+': 2, '=': 2, '-': 0.5 };

function getOffsetFromCentre(element: Element, event: { clientX: number; clientY: number }): MapPoint {
  const { left, top, width, height } = element.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

/** Returns the handlers that move the camera by drag, pinch, double click and keys, and listens to the wheel. */
export function useMapInput(
  elementRef: RefObject<SVGSVGElement | null>,
  limits: MapCameraLimits,
  setCamera: Dispatch<SetStateAction<MapCamera>>,
): DOMAttributes<SVGSVGElement> {
  const pointers = useRef(new Map<number, MapPoint>());
  const panBy = (offset: MapPoint): void => setCamera((camera) => panMapCamera(camera, offset, limits));
  const zoomBy = (factor: number, focus: MapPoint): void =>
    setCamera((camera) => zoomMapCamera(camera, factor, focus, limits));

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING);
      const focus = getOffsetFromCentre(element, event);
      setCamera((camera) => zoomMapCamera(camera, factor, focus, limits));
    };
    // React's wheel listener is passive, so it cannot stop the page from scrolling.
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [elementRef, limits, setCamera]);

  return {
    onPointerDown(event) {
      if (event.button !== 0) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      pointers.current.set(event.pointerId, getOffsetFromCentre(event.currentTarget, event));
    },
    onPointerMove(event) {
      const previous = pointers.current.get(event.pointerId);
      if (!previous) return;
      const current = getOffsetFromCentre(event.currentTarget, event);
      pointers.current.set(event.pointerId, current);
      const anchor = [...pointers.current.values()].find((pointer) => pointer !== current);
      if (!anchor) return panBy({ x: current.x - previous.x, y: current.y - previous.y });
      const measureSpan = ({ x, y }: MapPoint): number => Math.hypot(x - anchor.x, y - anchor.y) || 1;
      zoomBy(measureSpan(current) / measureSpan(previous), anchor);
    },
    onLostPointerCapture: (event) => pointers.current.delete(event.pointerId),
    onDoubleClick: (event) => zoomBy(2, getOffsetFromCentre(event.currentTarget, event)),
    onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const offset = KEY_OFFSETS[event.key];
      const factor = KEY_ZOOM_FACTORS[event.key];
      if (offset) panBy(offset);
      if (factor) zoomBy(factor, { x: 0, y: 0 });
      if (offset || factor) event.preventDefault();
    },
  };
}
