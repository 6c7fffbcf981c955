export const connectToEvents = (url: string): EventSource =>
  new EventSource(url);
