export const PICTURE_SIZE = { width: 960, height: 720 };

/** An SVG document: `content` over a vertical gradient, with the filters that the parts use. */
export function drawPicture(topColor: string, bottomColor: string, content: string): string {
  const { width, height } = PICTURE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <radialGradient id="vignette" r="0.75">
      <stop offset="0.6" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/>
    </radialGradient>
    <filter id="rough" x="-0.2" width="1.4" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.03" numOctaves="2"/>
      <feDisplacementMap in="SourceGraphic" scale="36"/>
    </filter>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${content}
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
}

/** `x` and `y` are the middle of the base. */
export function drawHouse(x: number, y: number, scale: number, wallColor: string): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-110 0v-130h220V0z" fill="${wallColor}"/>
    <path d="M-110-110v-20h220v20z" opacity="0.25"/>
    <path d="M-135-126l45-74H90l45 74z" fill="#7d4a3a"/>
    <path d="M-90-126l30-74M-45-126l15-74M0-126v-74M45-126l-15-74M90-126l-30-74" stroke="#5c352a" stroke-width="3"/>
    <path d="M-22 0v-92h44V0zM-88-48v-44h44v44zM44-48v-44h44v44z" fill="#2b2622"/>
  </g>`;
}

export function drawPalm(x: number, y: number, scale: number, leafColor: string): string {
  const leaves = [-170, -135, -95, -50, -15, 25, 150].map(
    (angle) => `<path transform="rotate(${angle})" d="M0 0q70-46 140 16Q70-12 0 0z"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0 0q-6-170 30-310" fill="none" stroke="#4a3b2c" stroke-width="14"/>
    <g transform="translate(30 -310)" fill="${leafColor}">${leaves.join('')}</g>
  </g>`;
}

export function drawHills(color: string): string {
  return `<path d="M-40 400Q140 230 340 350T680 330T1000 380V760H-40z" fill="${color}" filter="url(#rough)"/>`;
}

export function drawCloud(x: number, y: number, radius: number, color: string): string {
  const id = `cloud-${x}-${y}`;
  return `<radialGradient id="${id}">
      <stop offset="0.45" stop-color="${color}" stop-opacity="0.9"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <ellipse cx="${x}" cy="${y}" rx="${radius * 1.3}" ry="${radius * 0.85}" fill="url(#${id})"/>`;
}

export function drawFlames(x: number, y: number, scale: number): string {
  const outline = 'M-90 0Q-130-80-70-150Q-60-100-30-110Q-40-190 20-250Q20-150 70-170Q140-60 90 0z';
  return `<g transform="translate(${x} ${y}) scale(${scale})" filter="url(#rough)">
    <path d="${outline}" fill="#e8491d"/>
    <path d="${outline}" fill="#fb9a23" transform="scale(0.75)"/>
    <path d="${outline}" fill="#ffe28a" transform="scale(0.42)"/>
  </g>`;
}

/** `x` and `y` are the middle of the face. */
export function drawPortrait(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-270 420q0-220 210-240H60q210 20 210 240z" fill="#2f6f8f"/>
    <path d="M-52 100v85q52 60 104 0v-85z" fill="#a9714b"/>
    <ellipse cy="-35" rx="138" ry="145" fill="#211a17"/>
    <path d="M-118-30q110-10 160-70q30 50 76 70q10 180-118 180T-118-30z" fill="#c08a5f"/>
    <g fill="#211a17"><circle cx="-46" cy="10" r="10"/><circle cx="46" cy="10" r="10"/></g>
    <path d="M-10 58q10 8 20 0M-36 90q36 26 72 0" fill="none" stroke="#7c4631" stroke-width="7" stroke-linecap="round"/>
  </g>`;
}
