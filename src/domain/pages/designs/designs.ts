import type { Theme } from '../../../types/choices';
import { classic } from './classic';
import { compact } from './compact';
import type { Design } from './design';
import { modern } from './modern';

export const DESIGNS: Record<Theme, Design> = { classic, modern, compact };
