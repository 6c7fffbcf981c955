export const replayReducer = (state: object = {}): object => state;
