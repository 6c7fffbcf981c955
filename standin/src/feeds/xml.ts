import { XMLBuilder } from 'fast-xml-parser';

import { answerWith, type StandinAnswer } from '../route';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  suppressEmptyNode: true,
});

export const xmlAnswer = (document: object): StandinAnswer =>
  answerWith(
    'text/xml',
    `<?xml version="1.0" encoding="UTF-8"?>${builder.build(document)}`
  );
