import { UpstreamError } from '../upstream/failure';

/** A key covers only the subscriptions held when it was made, so the order matters. */
export const HOW_TO_GET_KEY =
  'at https://portail-api.meteofrance.fr, subscribe to "Package Observations" v2 for wind and to DPRadar for rain, then make a new API Key and put it in METEOFRANCE_API_KEY';

/** Rethrows a failed request; when it was the key that was refused, with what to do about it. */
export const explainRefusedKey = (error: UpstreamError): never => {
  if (error.status !== 401 && error.status !== 403) throw error;
  throw new UpstreamError(`${error.message}: ${HOW_TO_GET_KEY}`, error.status);
};
