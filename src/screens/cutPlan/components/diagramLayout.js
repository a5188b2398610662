/** Converts a sheet's pieces and cuts to SVG paths and labels, in points. */
import {countCharacters, truncateText} from '~utils/text';

export const LABEL_FONT_SIZE = 11;
export const MARKER_RADIUS = 7;

const CHARACTER_WIDTH = 0.62 * LABEL_FONT_SIZE;
const LINE_HEIGHT = 13;
const HATCH_SPACING = 7;
const MIN_ROOM_CHARACTERS = 5;

export const scaleRectangle = ({x, y, w, h}, scale) => ({
  x: x * scale,
  y: y * scale,
  w: w * scale,
  h: h * scale,
});

/** One path for all copies of a size, which may number thousands. */
export const createRectanglesPath = rectangles =>
  rectangles
    .map(rectangle => {
      const [x, y, w, h] = Object.values(rectangle).map(n => n.toFixed(2));
      return `M${x} ${y}h${w}v${h}h-${w}z`;
    })
    .join('');

/** Diagonal lines over the whole sheet; the SVG viewport clips them. */
export const createHatchPath = (width, height) =>
  Array.from(
    {length: Math.ceil((width + height) / HATCH_SPACING)},
    (_, index) => `M${index * HATCH_SPACING} 0l${-height} ${height}`,
  ).join('');

/** Returns the size and room if both fit, else the key letters, else nothing. */
const chooseLabelLines = (piece, {w, h}) => {
  const capacity = Math.floor((w - 2) / CHARACTER_WIDTH);
  const sizeText = w > h ? piece.landscapeText : piece.portraitText;
  if (
    h >= 2 * (LINE_HEIGHT + 2) &&
    capacity >= Math.max(sizeText.length, MIN_ROOM_CHARACTERS)
  ) {
    const {roomLabel} = piece;
    const fitsRoom = countCharacters(roomLabel) <= capacity;
    return [
      sizeText,
      fitsRoom ? roomLabel : `${truncateText(roomLabel, capacity - 1)}…`,
    ];
  }
  return h >= LABEL_FONT_SIZE && capacity >= piece.keyLetters.length
    ? [piece.keyLetters]
    : [];
};

/** Lists `{x, y, text, isFirstLine}`, centred on each of `rectangles`. */
export const listPieceLabels = (piece, rectangles) =>
  rectangles.flatMap(rectangle =>
    chooseLabelLines(piece, rectangle).map((text, index, lines) => ({
      text,
      isFirstLine: index === 0,
      x: rectangle.x + rectangle.w / 2,
      y:
        rectangle.y +
        rectangle.h / 2 +
        (index - (lines.length - 1) / 2) * LINE_HEIGHT,
    })),
  );

/** Lists `{x, y, text}` near the start of each step's cut, without overlaps. */
export const listStepMarkers = (steps, scale, width, height) => {
  const inset = MARKER_RADIUS + 2;
  const clampPosition = (value, max) =>
    Math.min(Math.max(value, inset), max - inset);
  const markers = [];
  steps.forEach(({cuts: [cut]}, index) => {
    if (!cut) {
      return;
    }
    const part = scaleRectangle(cut.part, scale);
    const offset = cut.offset * scale;
    const isHorizontal = cut.direction === 'horizontal';
    const x = clampPosition(part.x + (isHorizontal ? inset : offset), width);
    const y = clampPosition(part.y + (isHorizontal ? offset : inset), height);
    const overlapsMarker = markers.some(
      other => Math.hypot(other.x - x, other.y - y) < 2 * MARKER_RADIUS,
    );
    if (!overlapsMarker) {
      markers.push({x, y, text: String(index + 1)});
    }
  });
  return markers;
};
