/** The chart's range in semitones from the speaker's middle pitch. */
const TOP_SEMITONES = 8;
const BOTTOM_SEMITONES = -10;

interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns an SVG path that curves smoothly through the voiced points of `contour`. */
export function createContourPath(contour: readonly (number | null)[], area: Area): string {
  const points = contour.flatMap((semitones, index) => {
    if (semitones === null) return [];
    const depth = (TOP_SEMITONES - semitones) / (TOP_SEMITONES - BOTTOM_SEMITONES);
    return {
      x: area.left + (area.width * index) / (contour.length - 1 || 1),
      y: area.top + area.height * Math.max(0, Math.min(depth, 1)),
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
