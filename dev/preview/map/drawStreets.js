import {getPlanePosition} from './projection';

const gridAngleRadians = -0.25;
const smallestBlockMeters = 70;
const minBlockPixels = 30;
const mainRoadInterval = 5;

/** Returns a repeatable pseudorandom number from 0 to 1. */
function hashCell(column, row, salt) {
  const value = Math.sin(column * 127.1 + row * 311.7 + salt * 74.7) * 43758.5;
  return value - Math.floor(value);
}

function listIndexes(center, radius) {
  const first = Math.floor(center - radius) - 1;
  const length = Math.ceil(2 * radius) + 3;
  return Array.from({length}, (_, offset) => first + offset);
}

/** Computes the visible part of an irregular grid, in pixels from the center. */
function computeGrid(camera, size) {
  const zoomLevel = Math.ceil(
    Math.log2((minBlockPixels * camera.metersPerPixel) / smallestBlockMeters),
  );
  const blockMeters = smallestBlockMeters * 2 ** Math.max(0, zoomLevel);
  const blockPixels = blockMeters / camera.metersPerPixel;
  const {x, y} = getPlanePosition(camera);
  const [cos, sin] = [Math.cos(gridAngleRadians), Math.sin(gridAngleRadians)];
  const centerColumn = (x * cos + y * sin) / blockMeters;
  const centerRow = (y * cos - x * sin) / blockMeters;
  const radius = Math.hypot(size.width, size.height) / 2 / blockPixels;
  const getOffset = (index, center, salt) =>
    (index - center + 0.45 * hashCell(index, 0, salt)) * blockPixels;
  return {
    blockPixels,
    columns: listIndexes(centerColumn, radius),
    rows: listIndexes(centerRow, radius),
    getX: column => getOffset(column, centerColumn, 1),
    getY: row => getOffset(row, centerRow, 2),
  };
}

function drawLine(context, ...points) {
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.stroke();
}

function drawBlock(context, grid, column, row, colors) {
  const [left, right] = [grid.getX(column), grid.getX(column + 1)];
  const [top, bottom] = [grid.getY(row), grid.getY(row + 1)];
  const landUse = hashCell(column, row, 3);
  if (landUse < 0.075) {
    context.fillStyle = landUse < 0.015 ? colors.mapWater : colors.mapPark;
    context.fillRect(left, top, right - left, bottom - top);
  }
  // Omitting some street segments merges blocks into irregular shapes.
  if (hashCell(column, row, 4) > 0.16) {
    drawLine(context, [left, top], [right, top]);
  }
  if (hashCell(column, row, 5) > 0.16) {
    drawLine(context, [left, top], [left, bottom]);
  }
}

function drawMainRoads(context, {columns, rows, getX, getY}) {
  const isMainRoad = index => index % mainRoadInterval === 0;
  for (const x of columns.filter(isMainRoad).map(getX)) {
    drawLine(context, [x, getY(rows[0])], [x, getY(rows.at(-1))]);
  }
  for (const y of rows.filter(isMainRoad).map(getY)) {
    drawLine(context, [getX(columns[0]), y], [getX(columns.at(-1)), y]);
  }
}

/** Draws invented streets, parks and ponds that stay fixed to the ground. */
export function drawStreets(canvas, camera, size, colors) {
  const pixelRatio = window.devicePixelRatio;
  canvas.width = size.width * pixelRatio;
  canvas.height = size.height * pixelRatio;
  const context = canvas.getContext('2d');
  context.scale(pixelRatio, pixelRatio);
  context.translate(size.width / 2, size.height / 2);
  context.rotate(gridAngleRadians);
  context.lineCap = 'round';

  const grid = computeGrid(camera, size);
  const streetWidth = Math.min(8, grid.blockPixels / 18);
  context.strokeStyle = colors.mapRoad;
  context.lineWidth = streetWidth;
  for (const row of grid.rows) {
    for (const column of grid.columns) {
      drawBlock(context, grid, column, row, colors);
    }
  }
  context.strokeStyle = colors.mapMainRoad;
  context.lineWidth = streetWidth * 2.6;
  drawMainRoads(context, grid);
}
