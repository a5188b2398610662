/**
 * SheetDiagram: one sheet to scale. Unused material is hatched.
 *
 * Props:
 *   size           the sheet's size
 *   pieces, steps  from describeSheetGroup
 *   maxWidth       in points
 */
import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {getPieceColor} from '~theme/colors';
import {FONT_FACES} from '~theme/fonts';
import {
  LABEL_FONT_SIZE,
  MARKER_RADIUS,
  createHatchPath,
  createRectanglesPath,
  listPieceLabels,
  listStepMarkers,
  scaleRectangle,
} from './diagramLayout';

const MAX_ASPECT_RATIO = 1.6;

const CenteredLabel = ({x, y, text, fontSize, fontFamily, fill}) => (
  <Text
    x={x}
    y={y + 0.35 * fontSize}
    textAnchor="middle"
    fontFamily={fontFamily}
    fontSize={fontSize}
    fill={fill}>
    {text}
  </Text>
);

const PieceShapes = ({piece, fill, scale}) => {
  const palette = usePalette();
  const rectangles = piece.placements.map(item => scaleRectangle(item, scale));
  return (
    <G>
      <Path
        d={createRectanglesPath(rectangles)}
        fill={fill}
        stroke={palette.drawingText}
      />
      {listPieceLabels(piece, rectangles).map((label, index) => (
        <CenteredLabel
          key={index}
          {...label}
          fontFamily={FONT_FACES[label.isFirstLine ? 'semiBold' : 'regular']}
          fontSize={LABEL_FONT_SIZE}
          fill={palette.drawingText}
        />
      ))}
    </G>
  );
};

const SheetDiagram = ({size, pieces, steps, maxWidth}) => {
  const palette = usePalette();
  const scale = Math.min(
    maxWidth / size.w.ticks,
    (maxWidth * MAX_ASPECT_RATIO) / size.h.ticks,
  );
  const width = Math.round(size.w.ticks * scale);
  const height = Math.round(size.h.ticks * scale);
  const description = pieces.map(({text}) => text).join('; ');

  return (
    <View accessible role="img" aria-label={`Sheet diagram: ${description}`}>
      <Svg width={width} height={height}>
        <Path d={createHatchPath(width, height)} stroke={palette.separator} />
        {pieces.map((piece, index) => (
          <PieceShapes
            key={piece.keyLetters}
            piece={piece}
            fill={getPieceColor(index)}
            scale={scale}
          />
        ))}
        <Rect
          width={width}
          height={height}
          fill="none"
          stroke={palette.moulding}
          strokeWidth={2}
        />
        {listStepMarkers(steps, scale, width, height).map(marker => (
          <G key={marker.text}>
            <Circle
              cx={marker.x}
              cy={marker.y}
              r={MARKER_RADIUS}
              fill={palette.header}
            />
            <CenteredLabel
              {...marker}
              fontFamily={FONT_FACES.semiBold}
              fontSize={9}
              fill={palette.onHeader}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
};

export default SheetDiagram;
