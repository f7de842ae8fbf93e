/** The model's provider, as the app names it while no real model is set. */
export const STAND_IN_PROVIDER = 'Local Stand-in';
