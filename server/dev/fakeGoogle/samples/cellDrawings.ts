import type { Drawing } from '../images/drawPng';

const CANVAS = { width: 640, height: 400, backgroundColor: 0xf7f5ee };

export const PLANT_CELL_URI = 'sample:plant-cell';
export const ANIMAL_CELL_URI = 'sample:animal-cell';

export const DRAWINGS_BY_URI: Record<string, Drawing> = {
  [PLANT_CELL_URI]: {
    ...CANVAS,
    shapes: [
      { center: [320, 200], radii: [270, 170], color: 0x3f7d45, exponent: 8 },
      { center: [320, 200], radii: [254, 154], color: 0xd7ecc3, exponent: 8 },
      { center: [370, 200], radii: [140, 85], color: 0xb9def0, exponent: 3 },
      { center: [150, 180], radii: [52, 52], color: 0x9b7fc7 },
      { center: [160, 172], radii: [18, 18], color: 0x5d4391 },
      { center: [140, 300], radii: [32, 16], color: 0x52a352 },
      { center: [290, 320], radii: [32, 16], color: 0x52a352 },
      { center: [470, 314], radii: [32, 16], color: 0x52a352 },
      { center: [240, 84], radii: [32, 16], color: 0x52a352 },
      { center: [430, 82], radii: [32, 16], color: 0x52a352 },
      { center: [542, 190], radii: [13, 28], color: 0xe58a4e },
    ],
  },
  [ANIMAL_CELL_URI]: {
    ...CANVAS,
    shapes: [
      { center: [320, 200], radii: [240, 170], color: 0xc9677d },
      { center: [320, 200], radii: [232, 162], color: 0xf9dde0 },
      { center: [305, 195], radii: [70, 64], color: 0x9b7fc7 },
      { center: [320, 185], radii: [22, 22], color: 0x5d4391 },
      { center: [170, 170], radii: [32, 15], color: 0xe58a4e },
      { center: [440, 260], radii: [32, 15], color: 0xe58a4e },
      { center: [400, 100], radii: [30, 14], color: 0xe58a4e },
      { center: [250, 300], radii: [20, 20], color: 0xb9def0 },
      { center: [480, 175], radii: [15, 15], color: 0xb9def0 },
    ],
  },
};
