type Contour = readonly (number | null)[];

/** The chart's vertical axis, in semitones from the speaker's middle pitch. */
export interface PitchAxis {
  top: number;
  bottom: number;
}

/** Holds most speech, so that the native band seldom moves between takes. */
const DEFAULT_AXIS: PitchAxis = { top: 8, bottom: -10 };

interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function fitPitchAxis(contours: readonly Contour[]): PitchAxis {
  const semitones = contours.flat().filter((point) => point !== null);
  return {
    top: Math.max(DEFAULT_AXIS.top, ...semitones),
    bottom: Math.min(DEFAULT_AXIS.bottom, ...semitones),
  };
}

/** Returns an SVG path that curves smoothly through the voiced points of `contour`. */
export function createContourPath(contour: Contour, axis: PitchAxis, area: Area): string {
  const points = contour.flatMap((semitones, index) => {
    if (semitones === null) return [];
    const depth = (axis.top - semitones) / (axis.top - axis.bottom);
    return {
      x: area.left + (area.width * index) / (contour.length - 1 || 1),
      y: area.top + area.height * depth,
    };
  });
  return points
    .map((point, index) => {
      if (index === 0) return `M${point.x} ${point.y}`;
      const next = points[index + 1] ?? point;
      return `Q${point.x} ${point.y} ${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`;
    })
    .join('');
}
