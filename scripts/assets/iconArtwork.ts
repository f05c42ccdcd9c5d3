/**
 * The app icon as SVG documents. The artwork fills a square from -512 to 512 on both axes, and its
 * sky and slope continue beyond it for Android's adaptive layers.
 */
const ARTWORK_SIZE = 1024;

/** Of an adaptive layer's 108 dp, a launcher shows the central 72 dp. */
const ADAPTIVE_LAYER_SIZE = (ARTWORK_SIZE * 108) / 72;

const SKY_COLOR = '#0C0F11';
const CONTOUR_COLOR = '#232A2F';
const VEHICLE_COLOR = '#F4F1E8';
const GRIP_COLOR = '#5CC8F5';
const GRIP_SHADE_COLOR = '#3DB0E4';
const TIP_COLOR = '#C9B8FF';
const TAIL_LIGHT_COLOR = '#FF5A4A';

const LEAN_DEG = 20;
/** The vehicle is larger in a square than in a circle, which cuts the corners off. */
const SQUARE_SCALE = 1.2;
const CIRCLE_SCALE = 1.1;

// Vehicle and slope coordinates: the origin is on the ground between the tyres, and y points down.

function mirrorPath(rightHalf: string): string {
  return `${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>`;
}

const ROOF_LOAD = '<rect x="-138" y="-566" width="276" height="54" rx="22"/>';
const TAIL_LIGHTS = mirrorPath('<rect x="138" y="-306" width="36" height="78" rx="12"/>');
/** Hides the contour lines behind the glass and between the tyres. */
const VEHICLE_BACKDROP = '<path d="M-200 0V-330L-160 -470H160L200 -330V0Z"/>';

/** A luminance mask: white is the vehicle, and black is its glass and panel gaps. */
const VEHICLE_MASK = `
  <mask id="vehicle" maskUnits="userSpaceOnUse" x="-300" y="-600" width="600" height="620">
    <g fill="#fff">
      <rect x="-140" y="-90" width="280" height="22"/>
      <circle cy="-79" r="35"/>
      <rect x="-222" y="-186" width="444" height="38" rx="14"/>
      <path d="M-200 -200V-316Q-200 -332 -192 -344L-168 -458Q-162 -486 -134 -486H134
               Q162 -486 168 -458L192 -344Q200 -332 200 -316V-200Z"/>
      ${mirrorPath(`
        <rect x="124" y="-136" width="106" height="136" rx="26"/>
        <rect x="84" y="-514" width="24" height="32"/>
        <rect x="210" y="-408" width="40" height="60" rx="14"/>
        <rect x="184" y="-372" width="36" height="16"/>
      `)}
      ${ROOF_LOAD}
    </g>
    <path d="M-152 -358L-134 -442Q-132 -454 -120 -454H120Q132 -454 134 -442L152 -358
             Q154 -346 142 -346H-142Q-154 -346 -152 -358Z"/>
    <circle cy="-274" r="94" fill="#fff" stroke="#000" stroke-width="15"/>
    <circle cy="-274" r="40" fill="none" stroke="#000" stroke-width="15"/>
    <g fill="none" stroke="#000" stroke-width="10" stroke-linecap="round" stroke-linejoin="round">
      ${mirrorPath([-100, -68, -36].map(y => `<path d="M152 ${y + 7}l25 -14l25 14"/>`).join(''))}
    </g>
    ${TAIL_LIGHTS}
  </mask>`;

function drawVehicle(color: string): string {
  return `${VEHICLE_MASK}
    <rect x="-300" y="-600" width="600" height="620" fill="${color}" mask="url(#vehicle)"/>`;
}

function placeOnSlope(scale: number, content: string): string {
  return `<g transform="rotate(${LEAN_DEG}) scale(${scale}) translate(0 252)">${content}</g>`;
}

function drawContours(): string {
  const rings = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(
    scale => `<path transform="scale(${scale})" stroke-width="${9 / scale}"
      d="M-92 -8C-88 -62 -30 -84 22 -74S112 -30 96 22S40 62 4 78S-96 46 -92 -8Z"/>`,
  );
  return `<g transform="translate(400 -380)" fill="none" stroke="${CONTOUR_COLOR}">
    ${rings.join('')}</g>`;
}

function drawScene(scale: number): string {
  const foreground = `
    <rect x="-1000" width="2000" height="1000" fill="${GRIP_COLOR}"/>
    <path d="M-1000 150C-600 60 -380 170 -120 122S400 70 1000 150V1000H-1000Z"
          fill="${GRIP_SHADE_COLOR}"/>
    <g fill="${SKY_COLOR}">${VEHICLE_BACKDROP}</g>
    <g fill="${TAIL_LIGHT_COLOR}">${TAIL_LIGHTS}</g>
    ${drawVehicle(VEHICLE_COLOR)}
    <g fill="${TIP_COLOR}" stroke="${TIP_COLOR}" stroke-width="2">${ROOF_LOAD}</g>`;
  return `<rect x="-1024" y="-1024" width="2048" height="2048" fill="${SKY_COLOR}"/>
    ${drawContours()}${placeOnSlope(scale, foreground)}`;
}

function createDocument(size: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    ${content}</svg>`;
}

/** Opaque and square, for iOS and the store listings. */
export function drawSquareIcon(): string {
  return createDocument(ARTWORK_SIZE, drawScene(SQUARE_SCALE));
}

/** A disc in the centre of a transparent square. `diameterRatio` is its share of the width. */
export function drawRoundIcon(diameterRatio: number): string {
  const radius = ARTWORK_SIZE / 2;
  return createDocument(
    ARTWORK_SIZE / diameterRatio,
    `<clipPath id="disc"><circle r="${radius}"/></clipPath>
     <g clip-path="url(#disc)">
       ${drawScene(CIRCLE_SCALE)}
       <circle r="${radius}" fill="none" stroke="${CONTOUR_COLOR}" stroke-width="24"/>
     </g>`,
  );
}

export function drawAdaptiveForeground(): string {
  return createDocument(ADAPTIVE_LAYER_SIZE, drawScene(CIRCLE_SCALE));
}

/** Android tints this layer for themed icons, and reads only its alpha channel. */
export function drawAdaptiveMonochrome(): string {
  const slope = '<rect x="-290" y="14" width="580" height="30" rx="15"/>';
  return createDocument(ADAPTIVE_LAYER_SIZE, placeOnSlope(1, drawVehicle('#000') + slope));
}
