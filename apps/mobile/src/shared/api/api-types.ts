import type { components, operations } from './schema.gen';

export type Schemas = components['schemas'];
export type CentreQuery = NonNullable<operations['searchCentres']['parameters']['query']>;

/** The registration whose identity token a request carries. */
export type Holder = Schemas['SessionRequest'];
