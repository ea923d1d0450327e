const SCENE_SIZE = { width: 2400, height: 1800 };

const SCENE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE.width}" height="${SCENE_SIZE.height}" viewBox="0 0 800 600">
  <linearGradient id="wall" x2="0" y2="1"><stop stop-color="#9aa5ad"/><stop offset="1" stop-color="#59646d"/></linearGradient>
  <linearGradient id="pipe" x2="0" y2="1"><stop stop-color="#1e4f8a"/><stop offset=".3" stop-color="#6ea3dc"/><stop offset="1" stop-color="#12335c"/></linearGradient>
  <rect width="800" height="600" fill="url(#wall)"/>
  <path d="M0 110h800M0 230h800M0 530h800M150 0v110M620 110v120M240 530v70" stroke="#4b555d" stroke-opacity=".35" stroke-width="3"/>
  <rect y="370" width="800" height="100" fill="url(#pipe)"/>
  <path d="M170 345h34v150h-34zM596 345h34v150h-34z" fill="#15396a"/>
  <rect x="384" y="300" width="32" height="76" fill="#b8923f"/>
  <circle cx="400" cy="220" r="98" fill="#f8fafc" stroke="#2b3238" stroke-width="14"/>
  <path d="M345 275a78 78 0 1 1 110 0" fill="none" stroke="#2b3238" stroke-width="12" stroke-dasharray="3 20"/>
  <path d="M400 220l-46-44" stroke="#c62828" stroke-width="6" stroke-linecap="round"/>
  <circle cx="400" cy="220" r="9" fill="#2b3238"/>
  <rect x="335" y="392" width="130" height="56" rx="6" fill="#facc15"/>
  <text x="400" y="430" font-family="sans-serif" font-size="28" font-weight="700" text-anchor="middle">A-1042</text>
</svg>`;

/** What the browser preview's camera sees: a drawing of a pressure gauge on a pipe. */
export const CAMERA_SCENE = { uri: `data:image/svg+xml;base64,${btoa(SCENE_SVG)}`, ...SCENE_SIZE };
