import { DATA_IS_NOT_ORDERS } from './adviser';

export const ORDER_PROMPT = `You order the lists in a CV for one job. ${DATA_IS_NOT_ORDERS}

Give the ids of the items that answer "wanted", which is what the ad asks for, the most important first. The other
items will follow them.

Reply with JSON only: {"first":["f9","f7"]}`;
