import {
  drawCloud,
  drawFlames,
  drawHills,
  drawHouse,
  drawPalm,
  drawPicture,
  drawPortrait,
} from './picture-parts';

function drawHouseFire(): string {
  return drawPicture(
    '#2c3550',
    '#d9935a',
    `${drawHills('#2d3a35')}<path d="M0 590H960V720H0z" fill="#463a31"/>
    ${drawCloud(540, 210, 190, '#2a2728')}${drawCloud(720, 80, 240, '#3b3738')}
    ${drawCloud(470, 470, 280, '#e0762b')}
    ${drawHouse(110, 595, 0.9, '#7f9188')}${drawHouse(840, 600, 1, '#a08f76')}
    ${drawFlames(450, 380, 1.15)}${drawHouse(470, 630, 1.5, '#c9a070')}
    ${drawFlames(560, 440, 0.7)}${drawFlames(372, 560, 0.42)}${drawPalm(190, 640, 1.3, '#1c2b22')}`,
  );
}

function drawDistantSmoke(): string {
  return drawPicture(
    '#6ea4d4',
    '#e9e2cf',
    `${drawHills('#557a52')}
    ${drawCloud(480, 370, 80, '#2f2c2c')}${drawCloud(530, 260, 130, '#413e3f')}
    ${drawCloud(640, 110, 200, '#5f5c5e')}${drawFlames(470, 450, 0.45)}
    <path d="M450 450h50L760 720H190z" fill="#a7a49c"/>
    <path d="M475 460V720" stroke="#eee" stroke-width="6" stroke-dasharray="26 24"/>
    ${drawHouse(340, 490, 0.5, '#d7c9a3')}${drawHouse(620, 500, 0.55, '#9fc1bd')}
    ${drawHouse(130, 620, 1.05, '#e0b7a0')}${drawHouse(850, 640, 1.1, '#e8dfc8')}
    ${drawPalm(700, 560, 0.9, '#2c5a34')}`,
  );
}

function drawFlood(): string {
  return drawPicture(
    '#56626f',
    '#b9c2c6',
    `${drawCloud(220, 90, 260, '#434d59')}${drawCloud(760, 120, 240, '#4b5663')}${drawHills('#4b6357')}
    ${drawHouse(190, 540, 1, '#a9c4c0')}${drawPalm(800, 560, 1.2, '#27452f')}
    ${drawHouse(540, 590, 1.5, '#d8c7a0')}
    <path d="M-40 510H1000V760H-40z" fill="#8a7355" filter="url(#rough)"/>
    <path d="M60 570h220m120 40h300M120 660h260m300 20h220M720 560h180" stroke="#c3b196" stroke-width="5" filter="url(#rough)"/>`,
  );
}

function drawLandslide(): string {
  return drawPicture(
    '#8b9aa8',
    '#d9dcd6',
    `${drawHills('#6c8570')}
    <path d="M-40 20Q380 60 760 560H-40z" fill="#35573a" filter="url(#rough)"/>
    <path d="M0 550H960V720H0z" fill="#77787a"/>
    <path d="M0 640H960" stroke="#e8e4d4" stroke-width="8" stroke-dasharray="70 50"/>
    <g filter="url(#rough)">
      <path d="M190 90l130 50Q470 440 720 680H180Q260 380 190 90z" fill="#8f5f3a"/>
      <g fill="#655a52"><circle cx="380" cy="590" r="54"/><circle cx="540" cy="640" r="38"/><circle cx="340" cy="400" r="28"/></g>
    </g>
    <g transform="rotate(62 430 540)">${drawPalm(430, 540, 0.9, '#2c5a34')}</g>
    ${drawHouse(850, 552, 0.7, '#e0d2b0')}`,
  );
}

export const INCIDENT_SCENES = {
  fire: drawHouseFire,
  smoke: drawDistantSmoke,
  flood: drawFlood,
  landslide: drawLandslide,
};
export type SceneName = keyof typeof INCIDENT_SCENES;

/** The scenes repeat, so every `index` has one. */
export function drawIncidentScene(index: number): string {
  const scenes = Object.values(INCIDENT_SCENES);
  const drawScene = scenes[index % scenes.length] ?? drawHouseFire;
  return drawScene();
}

export function drawSelfie(): string {
  return drawPicture('#dfe6df', '#b9c7c0', drawPortrait(480, 310, 1.1));
}

export function drawIdCard(): string {
  return drawPicture(
    '#8a6a4c',
    '#6d5038',
    `<g transform="rotate(-2 480 360)" font-family="sans-serif" font-weight="bold">
      <rect x="110" y="130" width="740" height="460" rx="26" fill="#f2f1e8"/>
      <path d="M110 165h740v70H110z" fill="#28508c"/>
      <text x="150" y="212" font-size="32" fill="white">SAMPLE IDENTITY CARD</text>
      <path d="M150 270h220v270H150z" fill="#cfdbe3"/>${drawPortrait(260, 372, 0.4)}
      <text x="405" y="315" font-size="38" fill="#1c2430">DEMO CITIZEN</text>
      <text x="405" y="370" font-size="28" fill="#4f5868">0000-0000-0000</text>
      <path d="M405 430h380M405 475h300M405 520h340" stroke="#c5c9cc" stroke-width="16"/>
    </g>`,
  );
}
