export const accountReducer = (
  state: { token?: string | null } = { token: null }
): { token?: string | null } => state;
