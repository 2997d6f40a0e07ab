import sharp from 'sharp';

// A drawing of a part with the fault ringed in red, to stand where a worker's photo would be.
const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
  <rect width="120" height="90" fill="#b9bec4"/>
  <path d="M-5 70L125 15v30L-5 100z" fill="#e5a910"/>
  <path d="M-5 62C30 30 70 55 125 22" fill="none" stroke="#23272b" stroke-width="6"/>
  <rect x="54" y="35" width="9" height="14" rx="1.5" fill="#7b838b" transform="rotate(-8 58 42)"/>
  <circle cx="59" cy="43" r="17" fill="none" stroke="#c0392b" stroke-width="2"/>
</svg>`;

export const drawPhoto = () => sharp(Buffer.from(DRAWING)).jpeg().toBuffer();
