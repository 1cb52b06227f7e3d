/** The pictures in a stand-in phone's photo library, with what each shows. */
export const READY_PICTURES = {
  basket: 'Wicker basket',
  basketCloseUp: 'Wicker, close up',
  drum: 'Drum',
  skateboard: 'Skateboard',
  sunflower: 'Sunflower',
  alarmClock: 'Alarm clock',
  backpack: 'Backpack',
  telescope: 'Telescope',
  portrait: 'Portrait',
};
