/**
 * FrameDrawing: a job seen from the front, to scale. The artwork is centred in
 * the opening, and any gap between them shows in the gap colour.
 *
 * Props:
 *   geometry          from computeGeometry
 *   width, height     the box that it is centred in
 *   showsArtworkEdge  outlines the part of the artwork hidden by the mat
 */
import Svg, {Rect} from 'react-native-svg';
import {usePalette} from '~context/PaletteContext';

const getOpeningBox = ({borders, opening}) => ({
  x: borders.side.ticks,
  y: borders.top.ticks,
  w: opening.w.ticks,
  h: opening.h.ticks,
});

const centerBox = (outer, w, h) => ({
  x: outer.x + (outer.w - w) / 2,
  y: outer.y + (outer.h - h) / 2,
  w,
  h,
});

/** Returns the rectangles to draw, in ticks from the frame's top left corner. */
const computeBoxes = geometry => {
  const {frame, artwork, topMat} = geometry;
  const opening = getOpeningBox(geometry);
  const artW = artwork?.w.ticks ?? opening.w;
  const artH = artwork?.h.ticks ?? opening.h;
  return {
    frame: {x: 0, y: 0, w: frame.w.ticks, h: frame.h.ticks},
    topOpening: topMat && getOpeningBox(topMat),
    opening,
    artwork: centerBox(opening, artW, artH),
    visibleArtwork: centerBox(
      opening,
      Math.min(artW, opening.w),
      Math.min(artH, opening.h),
    ),
  };
};

/** Returns a function from a box to Rect props, centred within the margin. */
const createProjection = ({frame, artwork}, width, height, margin) => {
  const left = Math.min(0, artwork.x);
  const top = Math.min(0, artwork.y);
  const spanW = Math.max(frame.w, artwork.x + artwork.w) - left;
  const spanH = Math.max(frame.h, artwork.y + artwork.h) - top;
  const scale = Math.min(
    (width - 2 * margin) / spanW,
    (height - 2 * margin) / spanH,
  );
  return (box, outset = 0) => ({
    x: (width - spanW * scale) / 2 + (box.x - left) * scale - outset,
    y: (height - spanH * scale) / 2 + (box.y - top) * scale - outset,
    width: box.w * scale + 2 * outset,
    height: box.h * scale + 2 * outset,
  });
};

const FrameDrawing = ({geometry, width, height, showsArtworkEdge}) => {
  const palette = usePalette();
  const {isMatted, artwork} = geometry;
  const mouldingWidth = Math.max(3, width / 28);
  const boxes = computeBoxes(geometry);
  const projectBox = createProjection(boxes, width, height, mouldingWidth);
  const hasGap =
    isMatted &&
    (boxes.artwork.w < boxes.opening.w || boxes.artwork.h < boxes.opening.h);

  return (
    <Svg aria-hidden width={width} height={height}>
      <Rect
        {...projectBox(boxes.frame, mouldingWidth)}
        fill={palette.moulding}
      />
      <Rect
        {...projectBox(boxes.frame)}
        fill={isMatted ? palette.matBoard : palette.backingBoard}
      />
      {boxes.topOpening && (
        <Rect {...projectBox(boxes.topOpening)} fill={palette.innerMatBoard} />
      )}
      {hasGap && <Rect {...projectBox(boxes.opening)} fill={palette.gap} />}
      <Rect
        {...projectBox(boxes.visibleArtwork)}
        fill={artwork ? palette.artwork : palette.backingBoard}
      />
      {showsArtworkEdge && artwork && (
        <Rect
          {...projectBox(boxes.artwork)}
          fill="none"
          stroke={palette.outline}
          strokeDasharray="3 2"
        />
      )}
    </Svg>
  );
};

export default FrameDrawing;
