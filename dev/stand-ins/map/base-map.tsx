import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import type { ColorScheme } from '@/constants/theme';
import { getPointsPerDegree, type MapCamera, type Size } from '@/lib/map-camera';

import { riverPath, roadPath, toPathPoint, townsByPriority, UNITS_PER_DEGREE } from './geography';
import landPaths from './land-paths.json';

const RIVER_WIDTH = 40;
const STREET_GRID_MIN_ZOOM = 11.5;

const palettes = {
  light: {
    water: '#B9DCEC',
    land: '#D9E9CE',
    abroad: '#EAEEE3',
    town: '#EEEBE2',
    road: '#FFFFFF',
    dot: '#475569',
  },
  dark: {
    water: '#11252F',
    land: '#21332A',
    abroad: '#1A221E',
    town: '#2B352F',
    road: '#46544B',
    dot: '#B6C4BB',
  },
};

type BaseMapProps = { camera: MapCamera; size: Size; colorScheme: ColorScheme };

/** The coast is real. The rivers and roads are approximate, and the street grid is a pattern. */
export function BaseMap({ camera, size, colorScheme }: BaseMapProps) {
  const [landId, gridId] = [useId(), useId()];
  const palette = palettes[colorScheme];
  const unitsPerPoint = UNITS_PER_DEGREE / getPointsPerDegree(camera.zoom);
  const [width, height] = [size.width * unitsPerPoint, size.height * unitsPerPoint];
  const { x, y } = toPathPoint(camera.center);
  const lineWidth = (camera.zoom - 3) * 0.4 * unitsPerPoint;
  const townFill = camera.zoom < STREET_GRID_MIN_ZOOM ? palette.town : `url(#${gridId})`;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={[x - width / 2, y - height / 2, width, height].join(' ')}
    >
      <Defs>
        <ClipPath id={landId}>
          <Path d={landPaths.frenchGuiana} />
        </ClipPath>
        <Pattern
          id={gridId}
          width={66}
          height={48}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(8)"
        >
          <Rect width={66} height={48} fill={palette.town} />
          <Rect x={43} y={27} width={22} height={8} rx={1} fill={palette.land} />
          <Path d="M0 2H66M2 0V48" stroke={palette.road} strokeWidth={2.2} />
          <Path
            d="M0 13H66M0 25H66M15 37H66M15 0V48M28 13V48M41 0V48M54 0V25"
            stroke={palette.road}
          />
        </Pattern>
      </Defs>
      <Rect
        x={x - width}
        y={y - height}
        width={2 * width}
        height={2 * height}
        fill={palette.water}
      />
      <Path d={landPaths.neighbours} fill={palette.abroad} />
      <Path d={landPaths.frenchGuiana} fill={palette.land} />
      <G clipPath={`url(#${landId})`} fill="none" strokeWidth={lineWidth} strokeLinejoin="round">
        {townsByPriority.map(({ name, point, radius }) => (
          <Circle key={name} cx={point.x} cy={point.y} r={radius} fill={townFill} />
        ))}
        <Path d={riverPath} stroke={palette.water} strokeWidth={Math.max(lineWidth, RIVER_WIDTH)} />
        <Path d={roadPath} stroke={palette.road} />
      </G>
      {townsByPriority.map(({ name, point }) => (
        <Circle key={name} cx={point.x} cy={point.y} r={2 * unitsPerPoint} fill={palette.dot} />
      ))}
    </Svg>
  );
}
