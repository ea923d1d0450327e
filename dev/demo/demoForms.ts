import { formDefinitionSchema, type FormDefinition } from '@rowpad/protocol/form';

import { inspectionsDesign } from './inspectionsDesign';
import { orderLinesDesign, ordersDesign } from './orderDesigns';
import { stockCountDesign } from './stockCountDesign';

export const demoForms: FormDefinition[] = [
  inspectionsDesign,
  ordersDesign,
  orderLinesDesign,
  stockCountDesign,
].map((design) => formDefinitionSchema.parse(design));
