/** The project's own drawings in `dev/public/pictures`, each a JPEG of 1024 x 768 pixels. */
export const SAMPLE_PICTURE_NAMES = [
  'orchid.jpg',
  'butterfly.jpg',
  'bird.jpg',
  'mushroom.jpg',
  'meadow.jpg',
  'pond.jpg',
];
