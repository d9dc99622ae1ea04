import type * as fr from '../fr';

export const maps: typeof fr.maps = {
  showMap: 'Map',
  showList: 'List',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  myPosition: 'My location',
  unavailable: 'The map is unavailable. Here are the addresses.',
  cluster: '{{count}} offers',
  pin: {
    instruction: 'Tap the map to place the pin',
    missing: 'No pin yet.',
    placed: 'Pin placed {{distance}} from the centre of {{name}}.',
    townCenter: 'Town centre',
    noMap: 'The map is unavailable. If you are on site, use your location.',
    noPosition:
      'Your location could not be found. Turn on location and allow Katouri in the phone’s settings.',
  },
};
