/** The mark, a pomelo bearing ㄅ, as SVG paths in a 100×100 box. */
const POMELO_PATHS = {
  fruit:
    'M50 17C59 17 63 24 65 32C67 41 83 48 83 67C83 86 68 97 50 97C32 97 17 86 17 67C17 48 33 41 35 32C37 24 41 17 50 17Z',
  leaf: 'M50 18C51 7 61 1 75 4C73 15 63 21 50 18Z',
  symbol: 'M48 48C46 54 43 59 39 63H62C62 72 61 78 58 81C56 83 52 83 48 82',
};

export default POMELO_PATHS;
