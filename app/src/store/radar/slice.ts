export const radarReducer = (state: object = {}): object => state;
