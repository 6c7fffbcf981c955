export const ReplayScreen = (): null => null;
