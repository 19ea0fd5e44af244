import type { Coordinates } from '@/types/api.generated';

// About a kilometre.
const MIN_SPAN_DEGREES = 0.01;
const SPAN_PADDING_RATIO = 1.8;

interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

function getRange(degrees: number[], maxSpan: number): { center: number; span: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  const span = Math.max(MIN_SPAN_DEGREES, (max - min) * SPAN_PADDING_RATIO);
  return { center: (min + max) / 2, span: Math.min(span, maxSpan) };
}

/** Returns a region that shows every marker. MapKit raises on a span larger than the globe. */
export function getMapRegion(markers: Coordinates[]): MapRegion {
  const vertical = getRange(
    markers.map(({ latitude }) => latitude),
    180,
  );
  const horizontal = getRange(
    markers.map(({ longitude }) => longitude),
    360,
  );
  return {
    latitude: vertical.center,
    longitude: horizontal.center,
    latitudeDelta: vertical.span,
    longitudeDelta: horizontal.span,
  };
}
