const path = require('node:path');
const palettes = require('./src/shared/theme/palettes.json');

const colors = Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: { extend: { colors, borderRadius: { tile: '16px', field: '22px', card: '28px' } } },
};
