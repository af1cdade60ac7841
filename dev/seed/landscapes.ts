import sharp from "sharp";

const PALETTES = {
  sunset: { sky: ["#F7C59F", "#D0607A"], sun: "#FFF1DC", ridge: "#4A1F45" },
  harbour: { sky: ["#26406B", "#7DB9CC"], sun: "#F3F8FA", ridge: "#0E2038" },
  morning: { sky: ["#BFE6DD", "#FBF2CF"], sun: "#F8B84E", ridge: "#08483F" },
};

const RIDGES = [
  "M0 600Q200 430 430 540T860 500T1280 540T1600 470",
  "M0 690Q300 560 560 670T1100 650T1600 690",
  "M0 850Q340 720 760 830T1600 790",
];

/** Draws a JPEG of hills under a low sun, to stand in for a photograph. */
export function drawLandscape(paletteName: keyof typeof PALETTES): Promise<Buffer> {
  const { sky, sun, ridge } = PALETTES[paletteName];
  const stops = sky.map((color, index) => `<stop offset="${index * 0.7}" stop-color="${color}"/>`);
  const ridges = RIDGES.map((path) => `<path d="${path}V1000H0Z" fill="${ridge}" opacity="0.45"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1000">
    <linearGradient id="sky" x2="0" y2="1">${stops.join("")}</linearGradient>
    <rect width="1600" height="1000" fill="url(#sky)"/>
    <circle cx="1180" cy="300" r="110" fill="${sun}"/>${ridges.join("")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
