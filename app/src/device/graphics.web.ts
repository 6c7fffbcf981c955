/** The map and the chart both need WebGL 2, and their libraries throw without it. */
export const CAN_DRAW: boolean =
  document.createElement('canvas').getContext('webgl2') !== null;
