import { colors, weekdayColors } from '../../theme';

/** An SVG path on a 160 × 120 canvas, outlined in ink and optionally filled. */
interface Shape {
  path: string;
  fill?: string;
}

const paper = colors.surface;
const yellow = weekdayColors[1].fill;
const orange = weekdayColors[5].fill;
const green = colors.successFill;

function buildCircle(x: number, y: number, r: number, fill?: string): Shape {
  return { path: `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`, fill };
}

function buildBox(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string = paper,
): Shape {
  const r = Math.min(6, height / 2);
  const [innerWidth, innerHeight] = [width - 2 * r, height - 2 * r];
  const arc = `a${r} ${r} 0 0 1`;
  return {
    path: `M${x + r} ${y}h${innerWidth}${arc} ${r} ${r}v${innerHeight}${arc} ${-r} ${r}h${-innerWidth}${arc} ${-r} ${-r}v${-innerHeight}${arc} ${r} ${-r}z`,
    fill,
  };
}

const ILLUSTRATION_SHAPES = {
  catalog: [
    {
      path: 'M80 34c-12-9-30-10-48-6v66c18-4 36-3 48 6 12-9 30-10 48-6V28c-18-4-36-3-48 6z',
      fill: paper,
    },
    { path: 'M80 34v66M43 46q13-2 26 3M43 60q13-2 26 3M43 74q9-1 16 1M92 78q12-5 25-3' },
    buildCircle(104, 54, 11, yellow),
  ],
  stock: [
    { path: 'M40 66h80l-5 32q-1 6-7 6H52q-6 0-7-6z', fill: paper },
    buildBox(34, 57, 92, 11),
    { path: 'M56 32h48l-4 25H60z', fill: paper },
    buildBox(51, 23, 58, 10),
    buildCircle(80, 45, 6, orange),
    buildCircle(65, 86, 9, yellow),
    { path: 'M83 82h19M83 91h12' },
  ],
  shopping: [
    { path: 'M88 58l12-33q4-8 11-5t4 11l-10 27z', fill: orange },
    buildCircle(68, 50, 14, green),
    { path: 'M68 36q0-7 6-10' },
    { path: 'M40 62h80l-8 36q-1 6-7 6H55q-6 0-7-6z', fill: paper },
    buildBox(33, 55, 94, 11),
    { path: 'M63 77l2 16M80 77v16M97 77l-2 16' },
  ],
  records: [
    buildBox(40, 22, 64, 82),
    buildBox(58, 15, 28, 13, yellow),
    { path: 'M51 46l4 4 7-8M70 47h22M51 65l4 4 7-8M70 66h22M52 85h8M70 85h14' },
    { path: 'M112 83V48a6 6 0 0 1 12 0v35a11 11 0 1 1-12 0z', fill: paper },
    buildCircle(118, 92, 4, orange),
    { path: 'M118 88V62' },
  ],
  search: [
    { path: 'M92 79l8-8 25 24a5.6 5.6 0 0 1-8 8z', fill: yellow },
    buildCircle(72, 52, 33, paper),
    buildCircle(72, 52, 24),
    { path: 'M58 50q2-11 13-12' },
  ],
  printer: [
    { path: 'M42 48V36q0-14 14-14h48q14 0 14 14v12z', fill: paper },
    buildBox(34, 46, 92, 42),
    buildCircle(112, 58, 4, green),
    { path: 'M56 71h48v29q0 4-4 4H60q-4 0-4-4z', fill: paper },
    { path: 'M48 71h64M83 83h13M83 92h8M68 34h24' },
    buildCircle(69, 87, 6, yellow),
  ],
  camera: [
    { path: 'M60 38l6-12h28l6 12z', fill: paper },
    buildBox(32, 37, 96, 64),
    buildCircle(80, 69, 21),
    buildCircle(80, 69, 12, yellow),
    { path: 'M109 50h8' },
  ],
  offline: [
    { path: 'M50 90a20 20 0 0 1-2-40 30 30 0 0 1 58-5 23 23 0 0 1 5 45z', fill: paper },
    buildCircle(108, 87, 17, yellow),
    { path: 'M102 81l12 12M114 81l-12 12' },
  ],
  locked: [
    { path: 'M56 54V42a24 24 0 0 1 48 0v12H93V42a13 13 0 0 0-26 0v12z', fill: paper },
    buildBox(45, 53, 70, 51, yellow),
    { path: 'M80 78v13' },
    buildCircle(80, 73, 7, paper),
  ],
  team: [
    { path: 'M88 104V92q0-18 21-18t21 18v12z', fill: yellow },
    buildCircle(109, 59, 12, paper),
    { path: 'M34 104v-8q0-22 30-22t30 22v8z', fill: paper },
    buildCircle(64, 56, 15, paper),
    { path: 'M50 49V38a10 10 0 0 1 3-19 13 13 0 0 1 22 0 10 10 0 0 1 3 19v11z', fill: paper },
    { path: 'M59 60q5 5 10 0M58 86v.5M70 86v.5M58 95v.5M70 95v.5' },
  ],
  reports: [
    { path: 'M48 16h46l24 24v58q0 6-6 6H48q-6 0-6-6V22q0-6 6-6z', fill: paper },
    { path: 'M94 16v18q0 6 6 6h18M54 32h24M54 43h15' },
    { path: 'M55 92V76h12v16z', fill: orange },
    { path: 'M74 92V66h12v26z', fill: yellow },
    { path: 'M93 92V54h12v38z', fill: green },
  ],
  done: [
    buildCircle(80, 60, 42, paper),
    buildCircle(80, 60, 31, green),
    { path: 'M66 61l10 10 19-22M130 18v12M124 24h12M28 86v10M23 91h10' },
  ],
} satisfies Record<string, Shape[]>;

export type IllustrationName = keyof typeof ILLUSTRATION_SHAPES;

export function getIllustrationShapes(name: IllustrationName): Shape[] {
  return ILLUSTRATION_SHAPES[name];
}
